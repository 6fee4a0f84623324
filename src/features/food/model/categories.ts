import type { FoodCategory, PriceLevel } from '@nextbell/contract/campus/food';
import type { IconName } from '@/shared/design-system/Icon';
import type { Tone } from '@/shared/design-system/tokens';

export const CATEGORY_STYLES: Record<FoodCategory, { icon: IconName; tone: Tone }> = {
  rice: { icon: 'restaurant-outline', tone: 'orange' },
  noodles: { icon: 'egg-outline', tone: 'yellow' },
  hotPot: { icon: 'flame-outline', tone: 'pink' },
  international: { icon: 'earth-outline', tone: 'blue' },
  fastFood: { icon: 'fast-food-outline', tone: 'yellow' },
  vegetarian: { icon: 'leaf-outline', tone: 'green' },
  bakery: { icon: 'ice-cream-outline', tone: 'purple' },
  drinks: { icon: 'cafe-outline', tone: 'teal' },
  other: { icon: 'storefront-outline', tone: 'neutral' },
};

/** The first match wins, so 麵包 (bread) precedes 麵 (noodles). */
const NAME_PATTERNS: [FoodCategory, RegExp][] = [
  ['vegetarian', /素食|蔬食/],
  ['drinks', /咖啡|珈琲|果汁|茶|coffee|\btea\b/i],
  ['bakery', /麵包|烘焙|蛋糕|菓子|點心|刨冰|仙草|donut/i],
  ['hotPot', /鍋/],
  ['noodles', /麵|餛飩|扁食|包子|餡餅|noodle/i],
  ['fastFood', /漢堡|炸雞|披薩|麥當勞/],
  ['international', /壽司|印度|義大利|意式|即泰|韓|高麗/],
  ['rice', /飯|粥|自助餐|便當|台菜/],
];

/** The city's list has no categories, so only what a name states is used. */
export function inferCategory(name: string): FoodCategory {
  // 飯店 is a hotel, not a rice dish.
  const text = name.replaceAll('飯店', '');
  return NAME_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}

export function formatPriceLevel(level: PriceLevel): string {
  return '$'.repeat(level);
}
