import { LENGTH_FIELDS, type LengthUnit, type WeightUnit } from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import { Labelled } from '@/components/ui/Labelled';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Columns } from './form/Columns';
import { useFormValue, useLotForm } from './form/formContext';
import { LotField } from './form/LotField';

const optionsOf = <Unit extends string>(...units: Unit[]) => units.map((value) => ({ value, label: value }));
const LENGTH_UNITS = optionsOf<LengthUnit>('cm', 'in');
const WEIGHT_UNITS = optionsOf<WeightUnit>('kg', 'g');

export function DimensionsSection() {
  const { t } = useTranslation();
  const form = useLotForm();
  const unit = useFormValue(({ notation }) => notation.unit);
  const weightUnit = useFormValue(({ notation }) => notation.weightUnit);
  return (
    <Section
      className="grow"
      title={t('lots.sections.dimensions')}
      aside={
        <Segments
          label={t('lots.unit')}
          options={LENGTH_UNITS}
          value={unit}
          onChange={(next) => form.setUnit(next)}
          className="-my-1"
        />
      }
    >
      <Columns least={88}>
        {LENGTH_FIELDS.map((field, place) => (
          <LotField
            key={field}
            field={field}
            next={LENGTH_FIELDS[place + 1]}
            placeholder={unit}
            accessibilityHint={unit}
            // Inch fractions need a space and a slash, which the decimal pad lacks.
            keyboardType={unit === 'in' ? 'numbers-and-punctuation' : 'decimal-pad'}
            autoCorrect={false}
          />
        ))}
      </Columns>
      <Columns least={104}>
        <LotField
          field="weightKg"
          placeholder={weightUnit}
          accessibilityHint={weightUnit}
          keyboardType="decimal-pad"
        />
        <Labelled label={t('lots.weightUnit')}>
          <Segments
            label={t('lots.weightUnit')}
            options={WEIGHT_UNITS}
            value={weightUnit}
            onChange={(next) => form.setWeightUnit(next)}
          />
        </Labelled>
      </Columns>
    </Section>
  );
}
