import { useWindowDimensions } from 'react-native';
import { getWindowLayout, type WindowLayout } from './windowLayout';

export function useWindowLayout(): WindowLayout {
  return getWindowLayout(useWindowDimensions());
}
