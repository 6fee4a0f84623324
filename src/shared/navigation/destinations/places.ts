import { defineDestinations } from '../destination';

export const placesDestinations = defineDestinations({
  map: {
    path: 'map',
    titleKey: 'map.title',
    icon: 'map-outline',
    tone: 'green',
    keywords: 'building room floor plan route directions 地圖 大樓 教室 樓層 路線',
  },
});
