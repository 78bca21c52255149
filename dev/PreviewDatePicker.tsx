import { addMonths } from 'date-fns/addMonths'
import { format } from 'date-fns/format'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { isSameDay } from 'date-fns/isSameDay'
import { set } from 'date-fns/set'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useLayoutEffect, useRef, useState } from 'react'
import { IconButton } from '@/components/IconButton'
import type { DatePickerProps } from '@/services/Services'
import { formatTwelveHour, WEEKDAY_NAMES } from '@/utils/dateFormat'

const WHEEL_ROW_HEIGHT = 36

const createRange = (length: number): number[] => [...Array(length).keys()]

const DateCalendar = ({ value, firstWeekday, onChange }: DatePickerProps) => {
  const [month, setMonth] = useState(() => set(value, { date: 1 }))
  const dates = createRange(getDaysInMonth(month)).map(index =>
    set(value, { year: month.getFullYear(), month: month.getMonth(), date: index + 1 }),
  )
  const firstColumn = ((month.getDay() - firstWeekday + 7) % 7) + 1
  return (
    <div className="date-picker">
      <div className="month">
        <span>{format(month, 'MMMM yyyy')}</span>
        {[-1, 1].map(monthCount => (
          <IconButton
            key={monthCount}
            accessibilityLabel={monthCount < 0 ? 'Previous month' : 'Next month'}
            glyph={monthCount < 0 ? ChevronLeft : ChevronRight}
            color="accent"
            isDirectional
            onPress={() => setMonth(addMonths(month, monthCount))}
          />
        ))}
      </div>
      <div className="days">
        {createRange(7).map(index => (
          <span key={index}>
            {Object.values(WEEKDAY_NAMES)[(firstWeekday + index) % 7].slice(0, 3)}
          </span>
        ))}
        {dates.map((date, index) => (
          <button
            key={index}
            aria-label={format(date, 'd MMMM yyyy')}
            aria-pressed={isSameDay(date, value)}
            style={{ gridColumnStart: index === 0 ? firstColumn : undefined }}
            onClick={() => onChange(date)}>
            {index + 1}
          </button>
        ))}
      </div>
    </div>
  )
}

interface WheelProps {
  label: string
  options: string[]
  selectedIndex: number
  onSelect: (index: number) => void
}

/** Selects an option when it is clicked or scrolled to the centre. */
const Wheel = ({ label, options, selectedIndex, onSelect }: WheelProps) => {
  const ref = useRef<HTMLDivElement>(null)
  useLayoutEffect(() => {
    ref.current?.scrollTo({ top: selectedIndex * WHEEL_ROW_HEIGHT })
  }, [selectedIndex])
  return (
    <div
      ref={ref}
      role="group"
      aria-label={label}
      onScrollEnd={event => onSelect(Math.round(event.currentTarget.scrollTop / WHEEL_ROW_HEIGHT))}>
      {options.map((option, index) => (
        <button key={option} aria-pressed={index === selectedIndex} onClick={() => onSelect(index)}>
          {option}
        </button>
      ))}
    </div>
  )
}

const formatTwoDigits = (value: number): string => String(value).padStart(2, '0')

const TimeWheels = ({ value, uses24HourClock, onChange }: DatePickerProps) => (
  <div className="time-picker" dir="ltr">
    <Wheel
      label="Hour"
      options={createRange(24).map(uses24HourClock ? formatTwoDigits : formatTwelveHour)}
      selectedIndex={value.getHours()}
      onSelect={hours => onChange(set(value, { hours }))}
    />
    <Wheel
      label="Minute"
      options={createRange(60).map(formatTwoDigits)}
      selectedIndex={value.getMinutes()}
      onSelect={minutes => onChange(set(value, { minutes }))}
    />
  </div>
)

/** Stands in for the inline pickers of iOS. Its styles are in datePicker.css. */
export const PreviewDatePicker = (props: DatePickerProps) =>
  props.mode === 'date' ? <DateCalendar {...props} /> : <TimeWheels {...props} />
