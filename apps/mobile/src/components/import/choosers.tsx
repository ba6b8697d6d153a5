import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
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

/** A grid of fields, with the open one's options below it. */
export function Choosers({ choosers }: { choosers: Chooser[] }): ReactElement {
  const [open, setOpen] = useState<string | null>(null);
  const opened = choosers.find(({ label }) => label === open);
  return (
    <>
      <View style={styles.fields}>
        {choosers.map(({ label, options, value }) => {
          const chosen = options.find((option) => option.value === value)?.label ?? 'Choose';
          return (
            <View key={label} style={styles.field}>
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
          );
        })}
      </View>
      {opened && (
        <Labelled label={`Choose for “${opened.label}”`}>
          <Pills {...opened} />
        </Labelled>
      )}
    </>
  );
}

const { color: _ink, fontSize: _size, ...boxSurface } = inputSurface;

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexBasis: 140, flexGrow: 1 },
  box: { ...boxSurface, alignItems: 'center', flexDirection: 'row', gap: space.xs },
  openBox: { borderColor: color.brand },
  chosen: { flex: 1 },
});
