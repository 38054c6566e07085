import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MIN_PLACE_QUERY_LENGTH,
  type Place,
  usePlaces,
} from '../../../api/places';
import {
  List,
  ListRow,
  QueryContent,
  SearchField,
  Sheet,
  StateMessage,
  Text,
} from '../../../components';

const DEBOUNCE_MS = 250;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

interface PlaceSearchSheetProps {
  onSelect(place: Place): void;
  onClose(): void;
}

export function PlaceSearchSheet({ onSelect, onClose }: PlaceSearchSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchedText = useDebouncedText(text.trim());
  const query = usePlaces(searchedText);
  const isCurrent = searchedText === text.trim() && !query.isPlaceholderData;
  const bestMatch = isCurrent ? query.data?.[0] : undefined;

  function selectPlace(place: Place) {
    onClose();
    onSelect(place);
  }

  return (
    <Sheet
      isTall
      title={t('geofences.places.title')}
      onClose={onClose}
      footer={
        <Text size="caption" color="textMuted" align="center">
          {t('geofences.places.credit')}
        </Text>
      }
    >
      <SearchField
        autoFocus
        label={t('geofences.places.search')}
        value={text}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={() => bestMatch && selectPlace(bestMatch)}
      />
      {searchedText.length < MIN_PLACE_QUERY_LENGTH ? (
        <StateMessage
          icon="location-dot"
          title={t('geofences.places.promptTitle')}
          message={t('geofences.places.promptMessage')}
        />
      ) : (
        <QueryContent query={query}>
          {places => (
            <List
              data={places}
              keyExtractor={({ name, area }) => `${name}, ${area}`}
              renderItem={({ item }) => (
                <ListRow
                  icon="location-dot"
                  iconColor="geofenceEnter"
                  title={item.name}
                  subtitle={item.area}
                  onPress={() => selectPlace(item)}
                />
              )}
              ListEmptyComponent={
                <StateMessage
                  icon="magnifying-glass"
                  color="textMuted"
                  title={t('states.noMatchTitle')}
                  message={t('geofences.places.noMatchMessage')}
                />
              }
            />
          )}
        </QueryContent>
      )}
    </Sheet>
  );
}
