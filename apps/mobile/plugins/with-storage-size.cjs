const { AndroidConfig } = require('expo/config-plugins');

/** Android's AsyncStorage holds only 6 MB unless told otherwise. */
module.exports =
  AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
    [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '200' }],
    'withStorageSize',
  );
