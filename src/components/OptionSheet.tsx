import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByQuery } from '../utils/search';
import { SearchField } from './fields/SearchField';
import { Icon, type IconName } from './Icon';
import { List } from './List';
import { ListRow } from './Row';
import { Sheet } from './Sheet';
import { NoMatchMessage } from './StateMessage';

/** Up to this many options are listed without a search field. */
const MAX_UNSEARCHED_OPTIONS = 8;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionRowProps {
  option: Omit<Option, 'value'>;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

export function OptionRow({
  option,
  role,
  isChecked,
  onPress,
}: OptionRowProps) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      isSelected={isChecked}
      trailing={
        isChecked && <Icon name="circle-check" size={18} color="accentText" />
      }
      onPress={onPress}
    />
  );
}

interface SearchableOptionsProps<Value extends string> {
  options: Option<Value>[];
  renderOption(option: Option<Value>): ReactElement;
}

export function SearchableOptions<Value extends string>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        label={t('actions.search')}
        value={query}
        onChangeText={setQuery}
      />
      <List
        data={filterByQuery(
          options,
          query,
          option => `${option.label} ${option.description ?? ''}`,
        )}
        keyExtractor={option => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={query ? <NoMatchMessage /> : null}
      />
    </>
  );
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  onClose(): void;
}

/** Picks one option, and closes. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  const isSearchable = options.length > MAX_UNSEARCHED_OPTIONS;
  const renderOption = (option: Option<Value>) => (
    <OptionRow
      key={option.value}
      role="radio"
      option={option}
      isChecked={option.value === value}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} isTall={isSearchable}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        options.map(renderOption)
      )}
    </Sheet>
  );
}
