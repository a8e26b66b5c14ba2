import { formatDecimal, readAmount } from '@art-inventory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { categoriesIn } from '@/database/queries/lots';
import { totalsByRoom } from '@/database/queries/totals';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useLocale } from '@/hooks/usePreferences';
import { filterGroups } from './filterOptions';
import type { LotFilterState } from './useLotFilter';

interface BoundProps {
  label: string;
  initial?: number;
  error?: string;
  onChange: (amount: number | undefined) => void;
}

/** Text that is not an amount sets no bound, and says why. */
function EstimateBound({ label, initial, error, onChange }: BoundProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [text, setText] = useState(initial === undefined ? '' : formatDecimal(initial, locale));
  const read = readAmount(text, locale);
  return (
    <Field
      label={label}
      value={text}
      inputMode="decimal"
      error={read.ok ? error : t(`typing.${read.cause}`)}
      onChangeText={(typed) => {
        const amount = readAmount(typed, locale);
        setText(typed);
        onChange((amount.ok ? amount.value : null) ?? undefined);
      }}
      className="min-w-32 flex-1"
    />
  );
}

interface FilterDialogProps {
  inventoryId: string;
  state: LotFilterState;
  matches: number;
  onClose: () => void;
}

/** Each choice applies at once, and the button counts what is left. */
export function FilterDialog({
  inventoryId,
  state: { choices, choose, clearChoices },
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
          {groups[group].map(({ label, chosen, toggled }) => (
            <Chip key={label} label={label} chosen={chosen} onPress={() => choose(toggled)} />
          ))}
        </View>
      </Labelled>
    );
  const reversed = (choices.estimateTo ?? Infinity) < (choices.estimateFrom ?? 0);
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
      <View className="flex-row flex-wrap gap-3">
        <EstimateBound
          label={t('lotList.filters.from')}
          initial={choices.estimateFrom}
          onChange={(estimateFrom) => choose({ estimateFrom })}
        />
        <EstimateBound
          label={t('lotList.filters.to')}
          initial={choices.estimateTo}
          error={reversed ? t('lotList.filters.reversed') : undefined}
          onChange={(estimateTo) => choose({ estimateTo })}
        />
      </View>
      {chips('category')}
      {chips('status')}
      {chips('condition')}
      {chips('room')}
      {chips('waiting')}
    </Dialog>
  );
}
