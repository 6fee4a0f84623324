import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { Card } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column, Row } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Wheel } from '../components/Wheel';
import { WheelOptions } from '../components/WheelOptions';
import { useSavedWheel, type WheelStore } from '../data/useSavedWheel';
import { useSpin } from '../data/useSpin';
import { buildWheelUrl, MIN_OPTION_COUNT, parseOptionsParam } from '../model/wheel';

function SpinPanel({ options }: { options: string[] }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useRuntime().device;
  const cardRef = useRef<View>(null);
  const { rotation, isSpinning, winner, spinWheel } = useSpin(options);

  async function sharePicture(): Promise<void> {
    if (!cardRef.current) return;
    const base64 = await sharing.captureView(cardRef.current);
    await sharing.shareFiles([{ name: 'nextbell-wheel.png', mimeType: 'image/png', base64 }]);
  }

  return (
    <Column gap={12}>
      <View ref={cardRef} collapsable={false}>
        <Card>
          <Column role="status">
            <Text variant="title" align="center" color={winner ? 'accent' : 'main'}>
              {winner ?? t('food.wheel.question')}
            </Text>
          </Column>
          <Wheel options={options} rotation={rotation} winner={winner} />
          <Text variant="caption" color="quiet" align="center">
            {t('food.wheel.chance', { total: options.length })}
          </Text>
        </Card>
      </View>
      <Deferred>
        <Button
          label={t(winner ? 'food.wheel.spinAgain' : 'food.wheel.spin')}
          isBusy={isSpinning}
          onPress={() => runAction(spinWheel())}
        />
        <Row wraps gap={12}>
          <View style={{ flexGrow: 1 }}>
            <Button
              variant="secondary"
              icon="image-outline"
              label={t('food.wheel.sharePicture')}
              onPress={() => runAction(sharePicture())}
            />
          </View>
          <View style={{ flexGrow: 1 }}>
            <Button
              variant="secondary"
              icon="link-outline"
              label={t('food.wheel.shareLink')}
              onPress={() => runAction(sharing.shareText(buildWheelUrl(options)))}
            />
          </View>
        </Row>
      </Deferred>
    </Column>
  );
}

function WheelContent({ optionsParam }: { optionsParam?: string }): ReactNode {
  const { t } = useTranslation();
  const savedWheel = useSavedWheel();
  // A linked wheel stays in memory, so that opening a link never replaces the student's own.
  const [linkedOptions, setLinkedOptions] = useState(() => parseOptionsParam(optionsParam));
  const linkedWheel: WheelStore | null = linkedOptions && {
    options: linkedOptions,
    updateOptions(getNextOptions) {
      setLinkedOptions(options => options && getNextOptions(options));
      return Promise.resolve();
    },
  };
  const wheel = linkedWheel ?? savedWheel;

  function keepLinkedWheel(): void {
    runAction(
      savedWheel.updateOptions(() => wheel.options).then(() => setLinkedOptions(null)),
      {
        message: t('food.wheel.changed'),
        undo: () => savedWheel.updateOptions(() => savedWheel.options),
      },
    );
  }

  return (
    <Screen title={t('food.wheel.title')}>
      {linkedWheel && (
        <Banner
          tone="blue"
          icon="link-outline"
          title={t('food.wheel.linked')}
          action={{ label: t('food.wheel.keep'), onPress: keepLinkedWheel }}
        />
      )}
      {wheel.options.length >= MIN_OPTION_COUNT ? (
        <SpinPanel options={wheel.options} />
      ) : (
        <EmptyState
          icon="aperture-outline"
          tone="orange"
          title={t('food.wheel.empty')}
          message={t('food.wheel.emptyHint')}
        />
      )}
      <Deferred>
        <WheelOptions {...wheel} />
      </Deferred>
    </Screen>
  );
}

export function WheelScreen(): ReactNode {
  const { options } = useDestinationParams();
  return <WheelContent key={options} optionsParam={options} />;
}
