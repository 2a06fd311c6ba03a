import { format } from 'date-fns/format';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';

import { issuePasswordLink } from '../../api/admin';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import type { User } from '../../api/users';
import { useServices } from '../../hooks/session/useAppContext';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useServerMutation } from '../../hooks/sync/useServerMutation';
import { spacing } from '../../theme/tokens';
import { CardRow } from '../../ui/CardRow';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Typography } from '../../ui/Typography';
import { CardSection } from '../common/CardSection';
import { copyText } from '../common/copyText';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = { user: User; link: Schemas['PasswordLinkRead']; isAlreadyMailed: boolean };

export function PasswordLinkDetails({ user, link, isAlreadyMailed }: Props) {
  const services = useServices();
  const isOnline = useIsOnline();
  const mailMutation = useServerMutation((client) =>
    issuePasswordLink(client, user.id, { is_mailed: true }),
  );
  const isMailed = isAlreadyMailed || mailMutation.isSuccess;

  function renderMailRow() {
    if (!link.is_mail_configured) {
      return (
        <CardRow
          icon={MailX}
          hue="orange"
          title="This server can’t send e-mail"
          subtitle="Share the link instead"
          hasDivider
        />
      );
    }
    if (isMailed)
      return (
        <CardRow
          icon={MailCheck}
          hue="green"
          title="E-mail on its way"
          subtitle={user.email}
          hasDivider
        />
      );
    return (
      <CardRow
        icon={Mail}
        hue="cyan"
        title="Send by e-mail"
        subtitle={isOnline ? user.email : 'Needs a connection'}
        isDisabled={!isOnline || mailMutation.isPending}
        hasDivider
        onPress={() => mailMutation.mutate()}
      />
    );
  }

  return (
    <ScrollContent>
      <View style={styles.heading}>
        <PersonAvatar person={user} size={80} />
        <Typography variant="heading" align="center">
          {user.name}
        </Typography>
        <Typography color="textSecondary" align="center">
          This link lets them choose a password. It works once, until{' '}
          {format(link.expires_at, 'd MMMM')}.
        </Typography>
      </View>
      <CardSection title="Send the link" hint="Send it only to them: anyone with it can use it.">
        <CardRow
          icon={Share2}
          hue="blue"
          title="Share link"
          subtitle="With any app on this phone"
          onPress={() => void services.shareText(`Choose your Ansero password: ${link.url}`)}
        />
        <CardRow
          icon={Copy}
          hue="indigo"
          title="Copy link"
          subtitle="To paste into a message"
          hasDivider
          onPress={() => void copyText(link.url)}
        />
        {renderMailRow()}
      </CardSection>
      {mailMutation.error && <Notice hue="red" message={getErrorMessage(mailMutation.error)} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
