import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { Labelled } from '@/components/ui/Labelled';
import { categoriesIn } from '@/database/queries/lots';
import { totalsByRoom } from '@/database/queries/totals';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useLocale } from '@/hooks/usePreferences';
import { EstimateRange } from './EstimateRange';
import { filterGroups, type FilterOption } from './filterOptions';
import type { Choices, Choose } from './useLotFilter';

/** Of some forty chips, a tap draws one again. What `toggled` does follows from the other two props. */
const OptionChip = memo(
  function OptionChip({ label, chosen, toggled, choose }: FilterOption & { choose: Choose }) {
    return <Chip label={label} chosen={chosen} onPress={() => choose(toggled)} />;
  },
  (before, after) => before.label === after.label && before.chosen === after.chosen,
);

interface FilterDialogProps {
  inventoryId: string;
  choices: Choices;
  choose: Choose;
  clearChoices: () => void;
  matches: number;
  onClose: () => void;
}

/** Each choice applies at once, and the button counts what is left. */
export const FilterDialog = memo(function FilterDialog({
  inventoryId,
  choices,
  choose,
  clearChoices,
  matches,
  onClose,
}: FilterDialogProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const inUse = useLiveQuery(
    async (tx) => {
      const rooms = (await totalsByRoom(tx, inventoryId)).map(({ room }) => room);
      return { categories: await categoriesIn(tx, inventoryId), rooms: rooms.some(Boolean) ? rooms : [] };
    },
    [inventoryId],
  );
  if (!inUse) return null;

  const groups = filterGroups(choices, inUse, t, locale);
  const chips = (group: keyof typeof groups) =>
    groups[group].length > 0 && (
      <Labelled label={t(`lotList.filters.${group}`)}>
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {groups[group].map((option) => (
            <OptionChip key={option.label} {...option} choose={choose} />
          ))}
        </View>
      </Labelled>
    );
  const clear = () => {
    clearChoices();
    onClose();
  };
  return (
    <Dialog
      open
      fromBottom
      onClose={onClose}
      title={t('lotList.filters.title')}
      footer={
        <>
          <Button look="outline" label={t('lotList.filters.clear')} onPress={clear} />
          <Button
            label={t('lotList.filters.show', { count: matches })}
            onPress={onClose}
            className="flex-1"
          />
        </>
      }
    >
      <EstimateRange from={choices.estimateFrom} to={choices.estimateTo} choose={choose} />
      {chips('category')}
      {chips('status')}
      {chips('condition')}
      {chips('room')}
      {chips('waiting')}
    </Dialog>
  );
});
