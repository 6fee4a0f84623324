import { campusData } from '@nextbell/contract/campus/data';
import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { applyLanguage } from '@/app/locales';
import { WeekGrid } from '@/shared/design-system/WeekGrid';

const BLOCK = {
  id: 'a',
  weekday: 2,
  periodStart: 3,
  periodEnd: 4,
  title: 'Data Structures',
  tone: 'green',
};

function measureBlock(fontScale) {
  const window = { width: 360, height: 780, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
  render(<WeekGrid blocks={[BLOCK]} bellTimes={campusData.campuses.A.bellTimes} />);
  const style = StyleSheet.flatten(screen.getByLabelText(/^Data Structures/).props.style);
  screen.unmount();
  return style;
}

test('at 200% text on a 360-point phone, a block is at least twice as wide and as tall', async () => {
  await applyLanguage('en');

  const [normal, large] = [1, 2].map(measureBlock);

  expect(large.width).toBeGreaterThanOrEqual(2 * normal.width);
  expect(large.height).toBeGreaterThanOrEqual(2 * normal.height);
});
