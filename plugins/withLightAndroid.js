// The screens are light. In dark mode, Android would give them dark pickers and pale system buttons.
const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidStyles,
  withMainApplication,
} = require('expo/config-plugins');

const DELEGATE = 'androidx.appcompat.app.AppCompatDelegate';
const NEVER_DARK = `${DELEGATE}.setDefaultNightMode(${DELEGATE}.MODE_NIGHT_NO)`;
const LAUNCH = 'super.onCreate()';

const withoutDarkMode = (config) =>
  withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH)) throw new Error('The application has no onCreate method.');
    if (!contents.includes(NEVER_DARK)) {
      mod.modResults.contents = contents.replace(LAUNCH, `$&\n    ${NEVER_DARK}`);
    }
    return mod;
  });

const withAccentColor = (config, value) =>
  withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: 'colorAccent', value });
    return mod;
  });

// The date pickers and the text cursor are otherwise teal.
const withAccentInTheme = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    });
    return mod;
  });

module.exports = (config, { accentColor }) =>
  withAccentInTheme(withAccentColor(withoutDarkMode(config), accentColor));
