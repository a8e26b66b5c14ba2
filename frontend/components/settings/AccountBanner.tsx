import type { User } from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Type } from '@/components/ui/Type';
import { InitialDisc } from './InitialDisc';

export function AccountBanner({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-4 rounded-hero bg-green p-4">
      <InitialDisc name={user.displayName} large />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Type variant="heading" tone="page" numberOfLines={1} className="max-w-full">
            {user.displayName}
          </Type>
          <Badge tint="gold" label={t(`settings.role.${user.role}`)} />
        </View>
        <Type variant="strong" tone="gold" numberOfLines={2}>
          {user.orgName}
        </Type>
        <Type variant="meta" tone="page" numberOfLines={1}>
          {user.email}
        </Type>
      </View>
    </View>
  );
}
