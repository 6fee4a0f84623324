// Checks what can be checked of the native projects without the phone SDKs.
import { checkAutolinking, checkCodegen } from './native/autolinking';
import { checkAndroidReferences, checkResourceSyntax, checkTranslations } from './native/resources';
import { checkLinks, checkTimelineReaders } from './native/timelineReaders';
import { checkXcodeProject } from './native/xcodeProject';

/** Each check returns its error messages. */
const checks: Record<string, () => string[]> = {
  'Xcode project': checkXcodeProject,
  'Manifests and plists': checkResourceSyntax,
  'Android references': checkAndroidReferences,
  Translations: checkTranslations,
  'Timeline readers': checkTimelineReaders,
  Links: checkLinks,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
};

for (const [name, runCheck] of Object.entries(checks)) {
  const errors = runCheck();
  console.log(`${name}: ${errors.length === 0 ? 'passed' : 'failed'}`);
  for (const error of errors) console.error(`  ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}
