import { useNavigation } from '@react-navigation/native';

import { AppText, Card, Screen, ScreenScrollView } from '../../components/ui';

/** `sections` maps each heading to its text. */
export default function DocumentScreen({ title, sections }) {
  const navigation = useNavigation();

  return (
    <Screen title={title} onBack={navigation.goBack}>
      <ScreenScrollView tabIndex={0}>
        {Object.entries(sections).map(([heading, text]) => (
          <Card key={heading}>
            <AppText role="heading" variant="cardTitle">
              {heading}
            </AppText>
            <AppText color="textSecondary">{text}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
