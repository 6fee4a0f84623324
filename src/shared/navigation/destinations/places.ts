import { defineDestinations } from '../destination';

export const placesDestinations = defineDestinations({
  map: {
    path: 'map',
    titleKey: 'map.title',
    icon: 'map-outline',
    tone: 'green',
    keywords: 'building room floor plan route directions 地圖 大樓 教室 樓層 路線',
  },
  food: {
    path: 'food',
    titleKey: 'food.title',
    icon: 'restaurant-outline',
    tone: 'orange',
    keywords: 'eat lunch dinner restaurant hygiene 美食 餐廳 午餐 晚餐 衛生',
  },
  foodPlace: {
    path: 'food/place',
    titleKey: 'food.form.addTitle',
    icon: 'storefront-outline',
    tone: 'orange',
  },
  wheel: {
    path: 'food/wheel',
    titleKey: 'food.wheel.title',
    icon: 'aperture-outline',
    tone: 'orange',
    keywords: 'spin random pick decide 轉盤 抽籤 吃什麼',
  },
  directory: {
    path: 'directory',
    titleKey: 'directory.title',
    icon: 'call-outline',
    tone: 'blue',
    keywords: 'phone extension office contact 通訊錄 電話 分機 處室',
  },
  emergency: {
    path: 'emergency',
    titleKey: 'directory.emergency.title',
    icon: 'medkit-outline',
    tone: 'red',
    keywords: 'police ambulance fire safety help 緊急 報警 救護車 校安',
  },
  wifi: {
    path: 'wifi',
    titleKey: 'wifi.title',
    icon: 'wifi',
    tone: 'green',
    keywords: 'wifi wireless internet eduroam 無線網路 上網',
  },
  services: {
    path: 'services',
    titleKey: 'services.title',
    icon: 'apps-outline',
    tone: 'purple',
    keywords: 'links loan scholarship dormitory 校園服務 就學貸款 獎學金 宿舍',
  },
  tuition: {
    path: 'services/tuition',
    titleKey: 'services.tuition.title',
    icon: 'calculator-outline',
    tone: 'blue',
    keywords: 'fees bill cost 學費 雜費 學分費 試算',
  },
  fitness: {
    path: 'services/fitness',
    titleKey: 'services.fitness.title',
    icon: 'barbell-outline',
    tone: 'orange',
    keywords: 'pe run jump sit-ups 體適能 體育 跑走 立定跳遠',
  },
});
