import { useIsAdmin } from '../../hooks/session/useCurrentUser';
import { CompanyFormScreen } from '../../screens/admin/CompanyFormScreen';
import { PasswordLinkScreen } from '../../screens/admin/PasswordLinkScreen';
import { ProfessionalFormScreen } from '../../screens/admin/ProfessionalFormScreen';
import { QueueFormScreen } from '../../screens/admin/QueueFormScreen';
import { StageFormScreen } from '../../screens/admin/StageFormScreen';
import { TagFormScreen } from '../../screens/admin/TagFormScreen';
import { TeamAdminScreen } from '../../screens/admin/TeamAdminScreen';
import { UserFormScreen } from '../../screens/admin/UserFormScreen';
import { PasswordFormScreen } from '../../screens/settings/PasswordFormScreen';
import { ProfileFormScreen } from '../../screens/settings/ProfileFormScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { modalOptions } from '../screenOptions';

const adminModal = { options: modalOptions, if: useIsAdmin };

export const adminScreens = {
  Settings: SettingsScreen,
  ProfileForm: { screen: ProfileFormScreen, options: modalOptions },
  PasswordForm: { screen: PasswordFormScreen, options: modalOptions },
  TeamAdmin: { screen: TeamAdminScreen, if: useIsAdmin },
  CompanyForm: { screen: CompanyFormScreen, ...adminModal },
  PasswordLink: { screen: PasswordLinkScreen, ...adminModal },
  ProfessionalForm: { screen: ProfessionalFormScreen, ...adminModal },
  QueueForm: { screen: QueueFormScreen, ...adminModal },
  StageForm: { screen: StageFormScreen, ...adminModal },
  TagForm: { screen: TagFormScreen, ...adminModal },
  UserForm: { screen: UserFormScreen, ...adminModal },
};
