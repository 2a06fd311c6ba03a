import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { useDeferredAction } from './useDeferredAction';
import { spacing } from '../theme/tokens';

export type MenuAction = Pick<ListRowProps, 'subtitle' | 'icon' | 'hue' | 'isDisabled'> & {
  label: string;
  isDestructive?: boolean;
  /** Called after the sheet has closed. */
  onPress: () => void;
};

type Props = Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle' | 'header'> & {
  actions: readonly MenuAction[];
};

export function MenuSheet({ actions, ...sheetProps }: Props) {
  const { deferAction, runDeferredAction } = useDeferredAction();

  return (
    <Sheet {...sheetProps} isFlush onClosed={runDeferredAction}>
      {actions.map(({ label, hue, isDestructive, onPress, ...rowProps }, index) => (
        <ListRow
          key={label}
          {...rowProps}
          title={label}
          titleColor={isDestructive ? 'red' : 'text'}
          hue={isDestructive ? 'red' : hue}
          gutter={spacing.xl}
          hasDivider={index > 0}
          onPress={() => {
            deferAction(onPress);
            sheetProps.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
