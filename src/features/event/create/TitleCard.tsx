import { useRef, type Ref } from 'react'
import { StyleSheet, View, type TextInputInstance } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ErrorText } from '@/components/ErrorText'
import { spacing } from '@/theme/metrics'
import { MAX_TITLE_LENGTH, type FormValues } from './formRules'
import { TextField } from './TextField'

interface TitleCardProps {
  titleRef: Ref<TextInputInstance>
  values: Pick<FormValues, 'title' | 'location'>
  titleLength: number
  titleError: string | null
  autoFocus: boolean
  onChange: (changes: Partial<FormValues>) => void
  onFocus: () => void
}

/** The title input has no `maxLength`, which would cut pasted text without a message. */
export const TitleCard = ({
  titleRef,
  values,
  titleLength,
  titleError,
  autoFocus,
  onChange,
  onFocus,
}: TitleCardProps) => {
  const locationRef = useRef<TextInputInstance>(null)
  return (
    <Card>
      <View>
        <TextField
          ref={titleRef}
          label="Title"
          variant={values.title ? 'bodyStrong' : 'body'}
          value={values.title}
          autoFocus={autoFocus}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={title => onChange({ title })}
          onFocus={onFocus}
          onSubmitEditing={() => locationRef.current?.focus()}
        />
        {titleError !== null && (
          <View style={styles.errorRow}>
            <ErrorText message={titleError} style={styles.error} />
            {titleLength > MAX_TITLE_LENGTH && (
              <AppText variant="label" color="textSecondary">
                {`${titleLength}/${MAX_TITLE_LENGTH}`}
              </AppText>
            )}
          </View>
        )}
      </View>
      <TextField
        ref={locationRef}
        label="Location"
        value={values.location}
        returnKeyType="done"
        onChangeText={location => onChange({ location })}
        onFocus={onFocus}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  errorRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: 12,
  },
  error: { flexShrink: 1 },
})
