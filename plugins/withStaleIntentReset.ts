import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const KOTLIN_SOURCE = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

/** A recreated activity receives its first intent again, which would replay an "Open with" file. */
const withStaleIntentReset: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'foldtone-stale-intent-reset',
      anchor: /override fun onCreate\(savedInstanceState: Bundle\?\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withStaleIntentReset;
