import type { CampusId } from '@nextbell/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { FreeRoomWarnings } from '@/features/free-rooms';
import { useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { Banner } from '@/shared/design-system/Banner';
import { ChipGroup } from '@/shared/design-system/Chip';
import { ChoiceLink } from '@/shared/design-system/ChoiceLink';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column } from '@/shared/design-system/Layout';
import { ScreenFrame, useContentPadding } from '@/shared/design-system/ScreenFrame';
import { SearchField } from '@/shared/design-system/SearchField';
import { createStyles } from '@/shared/design-system/theme';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { DestinationParams } from '@/shared/navigation/destination';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { BuildingList } from '../components/BuildingList';
import { DirectionsPanel } from '../components/DirectionsPanel';
import { LayerList } from '../components/LayerList';
import { LayerMap } from '../components/LayerMap';
import { SearchResults } from '../components/SearchResults';
import { useDirections } from '../data/useDirections';
import { useLayerItems } from '../data/useLayerItems';
import { LAYERS, type Layer, type LayerItem } from '../model/layers';
import { findLinkedTarget, type MapTarget } from '../model/target';

function MapContent({ params }: { params: DestinationParams }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const campusChoice = useCampusChoice(schedule);
  const [linkedTarget] = useState(() =>
    findLinkedTarget(schedule.campusData, campusChoice.value, params),
  );
  const [target, setTarget] = useState(linkedTarget);
  const [layer, setLayer] = useState<Layer>('buildings');
  // The search field is uncontrolled, so a new `key` clears it.
  const [search, setSearch] = useState({ query: '', key: 0 });
  const campusId = target?.campusId ?? campusChoice.value;
  const directions = useDirections(schedule, target);
  const { items, result, freeRooms } = useLayerItems(schedule, campusId, layer);
  const panelStyle = [useContentPadding({ title: t('map.title') }), styles.panel];
  const isSearching = search.query.trim() !== '';
  const panelRef = useRef<ScrollView>(null);

  useEffect(() => {
    panelRef.current?.scrollTo({ y: 0, animated: false });
  }, [target, layer, campusId]);

  function selectTarget(newTarget: MapTarget | null): void {
    Keyboard.dismiss();
    setSearch(({ key }) => ({ query: '', key: key + 1 }));
    setTarget(newTarget);
    if (newTarget) campusChoice.onChange(newTarget.campusId);
  }

  function selectItem(item: LayerItem): void {
    if (item.target) selectTarget(item.target);
    else if (item.link) navigate(item.link.id, item.link.params);
  }

  function changeCampus(newCampusId: CampusId): void {
    if (newCampusId !== campusId) setTarget(null);
    campusChoice.onChange(newCampusId);
  }

  function renderPanel(): ReactNode {
    if (directions) {
      const itemsInside = items.filter(
        item => item.target?.footprintId === directions.target.footprintId,
      );
      return (
        <>
          <DirectionsPanel
            schedule={schedule}
            directions={directions}
            onSelectTarget={selectTarget}
          />
          {layer !== 'buildings' && itemsInside.length > 0 && (
            <LayerList layer={layer} items={itemsInside} onSelectItem={selectItem} />
          )}
        </>
      );
    }
    if (layer === 'buildings') {
      return (
        <>
          {params.room && !linkedTarget ? (
            <Banner title={t('map.notOnMap', { room: params.room })} />
          ) : null}
          <BuildingList schedule={schedule} campusId={campusId} onSelectTarget={selectTarget} />
        </>
      );
    }
    const list = <LayerList layer={layer} items={items} onSelectItem={selectItem} />;
    return result ? <QueryState result={result}>{() => list}</QueryState> : list;
  }

  return (
    <ScreenFrame
      title={t('map.title')}
      actions={<ChoiceLink {...campusChoice} value={campusId} onChange={changeCampus} />}
    >
      <Column isFlexible style={styles.content}>
        <View style={styles.inset}>
          <SearchField
            key={search.key}
            label={t('map.search')}
            onChange={query => setSearch({ ...search, query })}
          />
        </View>
        {isSearching && (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={panelStyle}>
            <SearchResults schedule={schedule} query={search.query} onSelectTarget={selectTarget} />
          </ScrollView>
        )}
        {!isSearching && (
          <>
            <Column isFlexible gap={4} style={[styles.inset, styles.map]}>
              <ChipGroup
                label={t('map.layer.label')}
                options={LAYERS.map(value => ({ value, label: t(`map.layer.${value}`) }))}
                value={layer}
                onChange={newLayer => {
                  setLayer(newLayer);
                  setTarget(null);
                }}
              />
              <LayerMap
                campusId={campusId}
                items={items}
                directions={directions}
                onSelectTarget={selectTarget}
                onSelectItem={selectItem}
              />
            </Column>
            <Column isFlexible>
              <ScrollView ref={panelRef} contentContainerStyle={panelStyle}>
                {freeRooms && <FreeRoomWarnings freeRooms={freeRooms} />}
                {renderPanel()}
                <Deferred>
                  <Footnote>{t('map.estimateNote')}</Footnote>
                </Deferred>
              </ScrollView>
            </Column>
          </>
        )}
      </Column>
    </ScreenFrame>
  );
}

export function MapScreen(): ReactNode {
  const params = useDestinationParams();
  // A link that arrives while the map is open replaces its selection.
  return <MapContent key={JSON.stringify(params)} params={params} />;
}

const useStyles = createStyles(() => ({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  inset: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 4 },
  map: { flex: 1.2 },
  panel: { gap: 12 },
}));
