const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CLEAR_LINK_SOURCE = `\
    val isLaunchedFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isLaunchedFromRecents) {
      intent.data = null
    }`;

/**
 * Android redelivers a task's first intent when it recreates the activity, so opening the app from
 * Recents would start a widget's routine again. expo-linking reads the intent in `super.onCreate`.
 */
module.exports = function withoutLinkReplay(config) {
  return withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = CodeGenerator.mergeContents({
      src: AndroidConfig.CodeMod.addImports(modResults.contents, ['android.content.Intent'], false),
      newSrc: CLEAR_LINK_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'without-link-replay',
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
