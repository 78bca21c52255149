import { useState, type PropsWithChildren } from 'react'
import { Card } from '@/components/Card'
import { FormRow } from '@/components/FormRow'
import { Sheet, SheetContent } from '@/components/Sheet'
import { SheetDoneAction } from '@/components/SheetDoneAction'
import { SheetHeader } from '../components/SheetHeader'

interface WheelRowProps extends PropsWithChildren {
  label: string
  value: string
}

/** Opens its wheel picker in a sheet, since an inline wheel could open below the visible area. */
export const WheelRow = ({ label, value, children }: WheelRowProps) => {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <FormRow label={label} value={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet accessibilityLabel={label} hasDraggableContent onClose={() => setIsOpen(false)}>
          <SheetContent>
            <SheetHeader title={label} trailing={<SheetDoneAction />} />
            <Card>{children}</Card>
          </SheetContent>
        </Sheet>
      )}
    </>
  )
}
