import { ScrollView } from 'react-native';

import { useContentStyle } from '../../hooks/useContentStyle';

export default function ScreenScrollView(props) {
  return <ScrollView contentContainerStyle={useContentStyle()} {...props} />;
}
