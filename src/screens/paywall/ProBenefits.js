import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, CheckIcon, MaterialTile } from '../../components/ui';
import { MATERIAL_IDS } from '../../domain/catalog';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';

const TILE_HEIGHT_FRACTION = 0.13;

const BENEFITS = [
  'Unlimited routines',
  'Water, honey, sand and mercury',
  'Every chime pack',
  'History insights',
  'Alternate app icons',
];

export default function ProBenefits() {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const tileHeight = Math.round(useWindowDimensions().height * TILE_HEIGHT_FRACTION);

  return (
    <>
      <View style={styles.tiles}>
        {MATERIAL_IDS.map((materialId) => (
          <MaterialTile
            key={materialId}
            materialId={materialId}
            size={tileHeight}
            style={styles.tile}
          />
        ))}
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <CheckIcon size={19} color={colors.link} />
            <AppText variant="bodyMedium" style={styles.benefitText}>
              {benefit}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

function createStyles({ colors, radius }) {
  return StyleSheet.create({
    tiles: { flexDirection: 'row', gap: 8 },
    tile: { flex: 1, borderWidth: 1, borderColor: colors.border, borderRadius: radius.card },
    benefits: { gap: 8, marginVertical: 2 },
    benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    benefitText: { flex: 1 },
  });
}
