import Forward from 'lucide-react-native/icons/forward';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { useForwardSelection } from '../../hooks/forwarding/useForwardSelection';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { Footer } from '../../ui/Footer';

type Props = { isNote: boolean; selection: ReturnType<typeof useForwardSelection> };

export function ForwardFooter({ isNote, selection }: Props) {
  const { bottom } = useSafeAreaInsets();
  const { targets, toggleTarget, sendCopies } = selection;

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Footer>
        {targets.length > 0 && (
          <View style={styles.chips}>
            <ChipGroup isScrollable>
              {targets.map((target) => (
                <Chip key={target.id} label={target.name} onRemove={() => toggleTarget(target)} />
              ))}
            </ChipGroup>
          </View>
        )}
        <Button
          label={isNote ? 'Forward as a note' : 'Forward message'}
          icon={Forward}
          variant={isNote ? 'note' : 'primary'}
          isDisabled={targets.length === 0}
          onPress={() => void sendCopies()}
        />
      </Footer>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -spacing.sm, marginHorizontal: -spacing.lg },
});
