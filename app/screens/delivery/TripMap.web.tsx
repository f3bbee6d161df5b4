// Importing react-native-maps blanks a web page.
export { TripSketch as TripMap } from './TripSketch';
