import {
  CATEGORIES,
  CATEGORY_LABELS,
  CONDITION_LABELS,
  CONDITIONS,
  fold,
  LOT_STATUSES,
  STATUS_LABELS,
  type Category,
  type Locale,
} from '@art-inventory/core';
import type { TFunction } from 'i18next';
import type { Choices, Choose } from './useLotFilter';

export interface FilterOption {
  label: string;
  chosen: boolean;
  /** The update that switches it. */
  toggled: Parameters<Choose>[0];
}

interface InUse {
  categories: Category[];
  rooms: string[];
}

const FLAGS = ['toReview', 'draftFailed', 'toRelabel'] as const;

/** The filter's chips by group. Of categories and rooms, those in use and those already chosen. */
export function filterGroups(choices: Choices, inUse: InUse, t: TFunction, locale: Locale) {
  function anyOf<Value extends string>(
    key: 'categories' | 'statuses' | 'conditions',
    values: readonly Value[],
    labels: Record<Value, Record<Locale, string>>,
  ): FilterOption[] {
    const pickedIn = (among: Choices): string[] => among[key] ?? [];
    return values.map((value) => {
      const chosen = pickedIn(choices).includes(value);
      return {
        label: labels[value][locale],
        chosen,
        toggled: (before: Choices) => ({
          [key]: [...pickedIn(before).filter((other) => other !== value), ...(chosen ? [] : [value])],
        }),
      };
    });
  }
  const isChosenRoom = (room: string) => choices.room !== undefined && fold(room) === fold(choices.room);
  const rooms =
    choices.room === undefined || inUse.rooms.some(isChosenRoom)
      ? inUse.rooms
      : [...inUse.rooms, choices.room];
  const categories = CATEGORIES.filter(
    (category) => inUse.categories.includes(category) || choices.categories?.includes(category),
  );
  return {
    category: anyOf('categories', categories, CATEGORY_LABELS),
    status: anyOf('statuses', LOT_STATUSES, STATUS_LABELS),
    condition: anyOf('conditions', CONDITIONS, CONDITION_LABELS),
    room: rooms.map((room): FilterOption => ({
      label: room || t('lotList.filters.noRoom'),
      chosen: isChosenRoom(room),
      toggled: { room: isChosenRoom(room) ? undefined : room },
    })),
    waiting: FLAGS.map((flag): FilterOption => ({
      label: t(`lotList.${flag}`),
      chosen: Boolean(choices[flag]),
      toggled: { [flag]: choices[flag] ? undefined : true },
    })),
  };
}

/** Each filter in force, with the update that lifts it. */
export function chosenOptions(choices: Choices, t: TFunction, locale: Locale): FilterOption[] {
  const { estimateFrom, estimateTo } = choices;
  return [
    ...Object.values(filterGroups(choices, { categories: [], rooms: [] }, t, locale)).flat(),
    {
      label: t('lotList.filters.atLeast', { amount: estimateFrom }),
      chosen: estimateFrom !== undefined,
      toggled: { estimateFrom: undefined },
    },
    {
      label: t('lotList.filters.atMost', { amount: estimateTo }),
      chosen: estimateTo !== undefined,
      toggled: { estimateTo: undefined },
    },
  ].filter(({ chosen }) => chosen);
}
