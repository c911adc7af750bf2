import { useNavigation } from '@react-navigation/native';

import { TUNINGS } from '../../constants/tunings.js';
import { useSetting, useStoredValue } from '../../contexts/StoresContext.js';
import { useShowToast } from '../../contexts/ToastContext.js';
import { useHandoutActions } from '../../hooks/useHandoutActions.js';
import { useOpenChord } from '../../hooks/useOpenChord.js';
import { useUpdateDocument } from '../../hooks/useUpdateDocument.js';
import { formatFrets } from '../../lib/chords/frets.js';
import {
  formatChordCount,
  formatChordPreview,
  formatProgressionTitle,
} from '../../lib/progressions/progressionLabels.js';
import { addFavourite, getFavouriteKey, removeFavourite } from '../../lib/storage/favourites.js';
import { EmptyMessage } from '../layout/EmptyMessage.js';
import { ExportButton } from '../layout/ExportButton.js';
import { LinkCard } from '../layout/LinkCard.js';
import { RowList } from '../layout/RowList.js';
import { SectionHeading } from '../layout/SectionHeading.js';
import { DeletableChordRow } from './DeletableChordRow.js';

function ProgressionRow({ progression }) {
  const navigation = useNavigation();
  const accidentals = useSetting('accidentals');
  const { chords } = progression;
  return (
    <LinkCard
      icon="albums-outline"
      label={formatProgressionTitle(progression, accidentals)}
      description={
        progression.title.trim() && chords.length > 0
          ? formatChordPreview(chords, accidentals)
          : formatChordCount(chords)
      }
      onPress={() => navigation.navigate('Progression', { progression })}
    />
  );
}

function FavouriteRow({ favourite }) {
  const updateFavourites = useUpdateDocument('favourites');
  const showToast = useShowToast();

  function deleteFavourite() {
    const restoreFavourite = () =>
      updateFavourites((favourites) => addFavourite(favourites, favourite));
    showToast('Removed from favourites.', { label: 'Undo', onPress: restoreFavourite });
    updateFavourites((favourites) => removeFavourite(favourites, favourite));
  }

  return (
    <DeletableChordRow
      reference={favourite}
      caption={`${formatFrets(favourite.frets)} · ${TUNINGS[favourite.tuning].name}`}
      onSelect={useOpenChord()}
      onDelete={deleteFavourite}
    />
  );
}

function FavouritesHeading({ favourites }) {
  const title = 'Favourite chords';
  const handoutActions = useHandoutActions(() => ({ title, chords: favourites }));
  return (
    <SectionHeading title="Favourites">
      <ExportButton label="Export favourites" title={title} actions={handoutActions} />
    </SectionHeading>
  );
}

export function SavedList() {
  const navigation = useNavigation();
  const favourites = useStoredValue('favourites');
  const sections = [
    {
      key: 'progressions',
      heading: <SectionHeading title="Progressions" />,
      data: useStoredValue('progressions'),
      getKey: (progression) => progression.id,
      renderRow: (progression) => <ProgressionRow progression={progression} />,
    },
    {
      key: 'favourites',
      heading: <FavouritesHeading favourites={favourites} />,
      data: favourites,
      getKey: getFavouriteKey,
      renderRow: (favourite) => <FavouriteRow favourite={favourite} />,
    },
  ];
  return (
    <RowList
      sections={sections}
      header={
        <LinkCard
          icon="add-circle"
          label="New progression"
          description="Type chords or paste a song"
          onPress={() => navigation.navigate('NewProgression')}
        />
      }
      emptyMessage={
        <EmptyMessage
          icon="star-outline"
          message="Chords you star and progressions you save will appear here."
        />
      }
    />
  );
}
