import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ATTRIBUTE_GROUPS, type AttributeId } from '../../config/attributes';
import { spacing } from '../../style/theme';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';
import { type FilterEditorProps, toggleValue } from './filterFields';
import { FilterSection } from './FilterSection';

export function AttributeSection({ filter, onChange }: FilterEditorProps): ReactElement {
  const { t } = useTranslation();
  const { attributeKeys, excludedAttributeKeys } = filter;
  const [isExpanded, setIsExpanded] = useState(attributeKeys.length + excludedAttributeKeys.length > 0);

  /** A press cycles through unused, required and excluded. */
  function renderChip(id: AttributeId): ReactElement {
    const name = t(`filter.attributeNames.${id}`);
    const isRequired = attributeKeys.includes(id);
    const isExcluded = excludedAttributeKeys.includes(id);
    const isSelected = isRequired || isExcluded;
    return (
      <Chip
        key={id}
        title={isExcluded ? t('filter.attributes.excluded', { name }) : name}
        isSelected={isSelected}
        onPress={() =>
          onChange({
            ...filter,
            attributeKeys: isExcluded ? attributeKeys : toggleValue(attributeKeys, id),
            excludedAttributeKeys: isSelected
              ? toggleValue(excludedAttributeKeys, id)
              : excludedAttributeKeys,
          })
        }
      />
    );
  }

  return (
    <FilterSection title={t('filter.sections.attributes')}>
      <ChipGroup>
        <Chip
          title={t(isExpanded ? 'filter.attributes.collapse' : 'filter.attributes.choose')}
          icon={isExpanded ? 'expand-less' : 'expand-more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ChipGroup>
      {isExpanded && (
        <>
          <Text variant="subhead" colour="textMuted">
            {t('filter.attributes.help')}
          </Text>
          {ATTRIBUTE_GROUPS.map(({ name, ids }) => (
            <Fragment key={name}>
              <Text variant="subhead" weight="500" style={styles.groupTitle}>
                {t(`filter.attributeGroups.${name}`)}
              </Text>
              <ChipGroup>{ids.map(renderChip)}</ChipGroup>
            </Fragment>
          ))}
        </>
      )}
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  groupTitle: { marginTop: spacing.sm },
});
