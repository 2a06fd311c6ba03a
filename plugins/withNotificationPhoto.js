// iOS shows a push's photo only through a service extension, which expo-notifications lacks.

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { cpSync } = require('node:fs');
const path = require('node:path');

const TARGET_NAME = 'NotificationService';
const SOURCE_DIRECTORY = 'plugins/notificationPhoto';
const SOURCE_FILE = `${TARGET_NAME}.swift`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (expoConfig) =>
  withXcodeProject(expoConfig, (config) => {
    const { projectRoot, platformProjectRoot } = config.modRequest;
    cpSync(path.join(projectRoot, SOURCE_DIRECTORY), path.join(platformProjectRoot, TARGET_NAME), {
      recursive: true,
    });
    if (!config.modResults.pbxGroupByName(TARGET_NAME)) addTarget(config.modResults);
    setBuildSettings(config.modResults, config);
    return config;
  });

/** @param {import('expo/config-plugins').XcodeProject} project */
function addTarget(project) {
  const files = [SOURCE_FILE, `${TARGET_NAME}-Info.plist`];
  const group = project.addPbxGroup(files, TARGET_NAME, TARGET_NAME);
  project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);

  // Without these sections, addTarget omits the app's dependency on the extension.
  const { objects } = project.hash.project;
  objects.PBXTargetDependency ??= {};
  objects.PBXContainerItemProxy ??= {};

  const { uuid } = project.addTarget(TARGET_NAME, 'app_extension', TARGET_NAME);
  project.addBuildPhase([SOURCE_FILE], 'PBXSourcesBuildPhase', 'Sources', uuid);
  project.addBuildPhase([], 'PBXFrameworksBuildPhase', 'Frameworks', uuid);
}

/**
 * @param {import('expo/config-plugins').XcodeProject} project
 * @param {import('expo/config').ExpoConfig} config
 */
function setBuildSettings(project, config) {
  for (const { buildSettings } of Object.values(project.pbxXCBuildConfigurationSection())) {
    if (!buildSettings?.PRODUCT_NAME?.includes(TARGET_NAME)) continue;
    Object.assign(buildSettings, {
      PRODUCT_BUNDLE_IDENTIFIER: `"${config.ios.bundleIdentifier}.${TARGET_NAME}"`,
      MARKETING_VERSION: IOSConfig.Version.getVersion(config),
      CURRENT_PROJECT_VERSION: IOSConfig.Version.getBuildNumber(config),
      GENERATE_INFOPLIST_FILE: 'YES',
      INFOPLIST_KEY_CFBundleDisplayName: TARGET_NAME,
      IPHONEOS_DEPLOYMENT_TARGET: '16.4',
      SWIFT_VERSION: '5.0',
      ...(config.ios.appleTeamId && { DEVELOPMENT_TEAM: config.ios.appleTeamId }),
    });
  }
}
