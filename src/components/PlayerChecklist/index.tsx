import {type ReactNode, useState} from 'react';
import {Avatar} from 'components/Avatar';
import {ChoiceRow} from 'components/ChoiceRow';
import {PanelList} from 'components/PanelList';
import {SearchField} from 'components/SearchField';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useTranslation} from 'i18n';

const MAX_UNFILTERED_COUNT = 10;

interface PlayerChecklistProps {
  players: Schemas['PlayerReference'][];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  header?: ReactNode;
}

const createSearchName = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** Fills a `Screen` that is not scrollable. A long list gets a filter. */
export function PlayerChecklist({players, selectedIds, onChange, header}: PlayerChecklistProps) {
  const {t} = useTranslation();
  const [filter, setFilter] = useState('');
  const searchName = createSearchName(filter);
  const matches = players.filter(player =>
    createSearchName(player.displayName).includes(searchName),
  );
  return (
    <PanelList
      items={matches}
      header={
        <>
          {header}
          {players.length > MAX_UNFILTERED_COUNT && (
            <SearchField
              placeholder={t('friends.filter')}
              value={filter}
              onChangeText={setFilter}
            />
          )}
        </>
      }
      footer={
        matches.length === 0 &&
        filter !== '' && (
          <Text color="textMuted" align="center">
            {t('friends.search.emptyTitle')}
          </Text>
        )
      }
      renderRow={({id, displayName}) => {
        const isSelected = selectedIds.includes(id);
        return (
          <ChoiceRow
            role="checkbox"
            aria-label={displayName}
            leading={<Avatar name={displayName} />}
            title={displayName}
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isSelected
                  ? selectedIds.filter(selectedId => selectedId !== id)
                  : [...selectedIds, id],
              )
            }
          />
        );
      }}
    />
  );
}
