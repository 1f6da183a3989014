import { readLocation } from '@centrespot/domain/imports/catalog/location';
import { round } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { openInMaps } from '../../external-links';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { FieldFrame, getFieldBoxClasses } from './FieldFrame';
import { INPUT_THEME_PROPS } from './input-theme';
import type { FormFieldProps } from './useSchemaForm';

interface LocationFieldProps<Values extends FieldValues, Output> extends Omit<
  FormFieldProps<Values, Output>,
  'name'
> {
  latitudeName: FieldPath<Values>;
  longitudeName: FieldPath<Values>;
  onSubmit?: () => unknown;
}

/** Every number schema refuses NaN. */
const INVALID_LOCATION = { lat: NaN, lng: NaN };
/** One number with a decimal comma, which would otherwise be read as a pair of whole degrees. */
const SINGLE_NUMBER_PATTERN = /^\D?\d+,\d+$/;

/** Six decimals are accurate to about 10 cm. */
function formatLocation(lat: number, lng: number): string {
  return `${round(lat, 6)}, ${round(lng, 6)}`;
}

function parseLocation(text: string): { lat: number | null; lng: number | null } {
  const location = text.trim().replace(/\s+/g, ' ').replace(' ,', ',');
  if (location === '') return { lat: null, lng: null };
  if (SINGLE_NUMBER_PATTERN.test(location)) return INVALID_LOCATION;
  return readLocation({ location }).location ?? INVALID_LOCATION;
}

/** One input for both coordinates, as maps apps copy them. Binds to two nullable numbers. */
export function LocationField<Values extends FieldValues, Output>(
  props: LocationFieldProps<Values, Output>,
): ReactNode {
  const { control, latitudeName, longitudeName, label, hint, onSubmit } = props;
  const { t } = useTranslation();
  const latitude = useController({ control, name: latitudeName });
  const { ref, value: lat, onChange: setLatitude } = latitude.field;
  const { value: lng, onChange: setLongitude } = useController({
    control,
    name: longitudeName,
  }).field;
  const hasLocation = Number.isFinite(lat) && Number.isFinite(lng);
  const hasError = latitude.fieldState.invalid;
  const [text, setText] = useState(hasLocation ? formatLocation(lat, lng) : '');
  const [isFocused, setIsFocused] = useState(false);

  function changeText(newText: string): void {
    const location = parseLocation(newText);
    setText(newText);
    setLatitude(location.lat);
    setLongitude(location.lng);
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={hasError ? t('catalog.location.invalid') : undefined}
    >
      <View className={getFieldBoxClasses({ hasError, isFocused })}>
        <Icon name="navigate-outline" size={18} tone={isFocused ? 'lime' : 'grey'} />
        <TextInput
          {...INPUT_THEME_PROPS}
          ref={ref}
          aria-label={label}
          aria-invalid={hasError}
          value={text}
          placeholder={t('catalog.location.example')}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          // The numeric keypads lack a minus or a space. Android shows its full keyboard for this type.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          className="min-w-0 flex-1 py-3 font-regular text-input text-white"
        />
        {hasLocation && (
          <View className="-mr-2">
            <IconButton
              icon="map-outline"
              tone="lime"
              label={t('catalog.location.check')}
              onPress={() => openInMaps(text, lat, lng)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
