import { skillKey } from '@tolotra/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/pill';
import { useSavedProfile } from '@/lib/profile/use-profile';

interface Props {
  skills: string[];
  limit?: number;
  maxScale?: number;
}

/** The skills that the user has come first, ticked. */
export function SkillPills({ skills, limit, maxScale }: Props): ReactNode {
  const own = new Set(useSavedProfile().data?.skills.map(skillKey));
  if (skills.length === 0) return null;
  const shared = skills.filter((skill) => own.has(skillKey(skill)));
  const shown = [...new Set([...shared, ...skills])].slice(0, limit);
  return (
    <View style={styles.pills}>
      {shown.map((skill) => (
        <Pill
          key={skill}
          label={skill}
          maxScale={maxScale}
          {...(shared.includes(skill) && { tone: 'action', icon: 'checkmark' })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
