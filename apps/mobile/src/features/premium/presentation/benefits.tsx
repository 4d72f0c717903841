import { View } from 'react-native';
import { strings } from '@/core/strings';
import { MaximizeIcon, MegaphoneOffIcon, RouteIcon } from '@/core/ui/icons';
import { ListRow } from '@/core/ui/list-row';

const { roads, noAds, largerMap } = strings.premium.benefits;

export function Benefits() {
  return (
    <View>
      <ListRow icon={RouteIcon} {...roads} />
      <ListRow icon={MegaphoneOffIcon} {...noAds} />
      <ListRow icon={MaximizeIcon} {...largerMap} />
    </View>
  );
}
