import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAfterModal } from '@/hooks/useAfterModal';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { IconDisc } from './IconDisc';
import { Tap } from './Tap';
import { Type } from './Type';

interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** A second line, such as why the action is disabled. */
  hint?: string;
  disabled?: boolean;
  destructive?: boolean;
}

interface ActionMenuProps {
  /** The button's accessible name, and the menu's title unless `title` is given. */
  label: string;
  title?: string;
  actions: readonly (MenuAction | false)[];
  /** Replaces the "…" button. */
  trigger?: (open: () => void) => ReactNode;
}

export function ActionMenu({ label, title = label, actions, trigger }: ActionMenuProps) {
  const [open, setOpen] = useState(false);
  const { afterModal, onGone } = useAfterModal();
  const show = () => setOpen(true);
  return (
    <>
      {trigger ? trigger(show) : <IconButton icon={Ellipsis} label={label} onPress={show} />}
      <Dialog open={open} onClose={() => setOpen(false)} onGone={onGone} title={title} fromBottom>
        <View>
          {actions
            .filter((action) => action !== false)
            .map(({ label: name, icon, onPress, hint, disabled, destructive }) => (
              <View key={name}>
                <Tap
                  aria-label={name}
                  accessibilityHint={hint}
                  disabled={disabled}
                  onPress={() => {
                    setOpen(false);
                    afterModal(onPress);
                  }}
                  className="flex-row items-center gap-3 py-1.5"
                >
                  <IconDisc icon={icon} tint={destructive ? 'danger' : 'greenTint'} />
                  <Type variant="large" tone={destructive ? 'danger' : 'ink'} className="flex-1">
                    {name}
                  </Type>
                </Tap>
                {hint ? (
                  <Type variant="meta" tone="muted" className="-mt-3 pb-2 pl-[52px]">
                    {hint}
                  </Type>
                ) : null}
              </View>
            ))}
        </View>
      </Dialog>
    </>
  );
}
