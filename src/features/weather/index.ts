export { WeatherCard } from './components/WeatherCard';
export { WeatherSummaryRow } from './components/WeatherSummaryRow';
export { getRainPercent } from './model/forecast';
export { isRainLikely, listTrips } from './model/trips';
