import { getChordKey, pickChordFields } from '../chords/references.js';

export function createFavourite(reference, frets, tuning) {
  return { ...pickChordFields(reference), frets, tuning };
}

export function getFavouriteKey(favourite) {
  return `${getChordKey(favourite)} ${favourite.frets} ${favourite.tuning}`;
}

export function hasFavourite(favourites, favourite) {
  return favourites.some((entry) => getFavouriteKey(entry) === getFavouriteKey(favourite));
}

export function removeFavourite(favourites, favourite) {
  return favourites.filter((entry) => getFavouriteKey(entry) !== getFavouriteKey(favourite));
}

export function addFavourite(favourites, favourite) {
  return [favourite, ...removeFavourite(favourites, favourite)];
}
