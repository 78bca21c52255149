import { lightFormat } from 'date-fns/lightFormat'
import { parse } from 'date-fns/parse'
import type { DatePickerProps } from '@/services/Services'

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' }

export const PreviewDatePicker = ({ mode, value, onChange }: DatePickerProps) => (
  <input
    type={mode}
    value={lightFormat(value, PATTERNS[mode])}
    onChange={event => onChange(parse(event.target.value, PATTERNS[mode], value))}
  />
)
