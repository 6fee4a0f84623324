import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Returns a function that gives equal styles one identity, which the renderer then skips. All of
 * its arguments must have the same properties in the same order.
 */
export function createStyleCache(): (style: TextStyle) => TextStyle {
  const styleByKey = new Map<string, TextStyle>();
  return style => {
    const key = Object.values(style).join();
    const cachedStyle = styleByKey.get(key) ?? StyleSheet.create({ style }).style;
    styleByKey.set(key, cachedStyle);
    return cachedStyle;
  };
}
