import { useStoredValue } from '../../contexts/StoresContext.js';
import { useUpdateDocument } from '../../hooks/useUpdateDocument.js';
import { addFavourite, hasFavourite, removeFavourite } from '../../lib/storage/favourites.js';
import { IconButton } from '../controls/Button.js';

export function FavouriteButton({ favourite }) {
  const isFavourite = useStoredValue('favourites', (favourites) =>
    hasFavourite(favourites, favourite),
  );
  const updateFavourites = useUpdateDocument('favourites');
  const applyChange = isFavourite ? removeFavourite : addFavourite;
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      onPress={() => updateFavourites((favourites) => applyChange(favourites, favourite))}
    />
  );
}
