import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Labelled } from '@/components/ui/labelled';
import { Pills } from '@/components/ui/pills';
import { Tap } from '@/components/ui/tap';
import { color, inputSurface, space } from '@/constants/theme';

export type Chooser = {
  label: string;
  options: { value: number | null; label: string }[];
  value: number | null;
  onChange: (value: number | null) => void;
};

/** Fields that each open their options right below, one at a time. */
export function Choosers({ choosers }: { choosers: Chooser[] }): ReactElement {
  const [open, setOpen] = useState<string | null>(null);
  return (
    <View style={styles.fields}>
      {choosers.map((chooser) => {
        const { label, options, value } = chooser;
        const chosen = options.find((option) => option.value === value)?.label ?? 'Choose';
        return (
          <Fragment key={label}>
            <View style={styles.field}>
              <Labelled label={label}>
                <Tap
                  aria-label={`${label}: ${chosen}`}
                  aria-expanded={open === label}
                  onPress={() => setOpen(open === label ? null : label)}
                  style={[styles.box, open === label && styles.openBox]}
                >
                  <AppText numberOfLines={1} style={styles.chosen}>
                    {chosen}
                  </AppText>
                  <ChevronDown aria-hidden color={color.quietText} size={18} />
                </Tap>
              </Labelled>
            </View>
            {open === label && (
              <View style={styles.options}>
                <Pills {...chooser} />
              </View>
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const { color: _ink, fontSize: _size, ...boxSurface } = inputSurface;

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexBasis: 140, flexGrow: 1 },
  box: { ...boxSurface, alignItems: 'center', flexDirection: 'row', gap: space.xs },
  openBox: { borderColor: color.brand },
  chosen: { flex: 1 },
  options: { width: '100%' },
});
