import { colors } from './colors';

/** The Google Maps style: the sheet's greys, without points of interest. */
export const MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: colors.card }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.sheet }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.greenDim }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.inactive }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.panel }] },
];
