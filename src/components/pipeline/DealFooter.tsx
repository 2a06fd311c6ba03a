import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MoveDealSheet } from './MoveDealSheet';
import type { Deal } from '../../api/deals';
import { useMoveDeal } from '../../hooks/pipeline/useMoveDeal';
import { useStages } from '../../hooks/pipeline/useStages';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';

type Props = { deal: Deal };

export function DealFooter({ deal }: Props) {
  const moveDeal = useMoveDeal();
  const wonStage = useStages().find((stage) => stage.is_won);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Footer style={styles.footer}>
      {wonStage && !deal.closed_at && (
        <Button
          label="Mark won"
          icon={Trophy}
          variant="tint"
          hue="green"
          onPress={() => void moveDeal(deal, wonStage)}
          style={styles.button}
        />
      )}
      <Button
        label="Move to"
        trailingIcon={ArrowRight}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      <MoveDealSheet deal={isSheetOpen ? deal : undefined} onClose={() => setIsSheetOpen(false)} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  button: { flex: 1 },
});
