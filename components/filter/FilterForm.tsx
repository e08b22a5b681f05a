import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SOURCE_NAMES } from '../../config/sourceNames';
import { useLists } from '../../hooks/lists/useLists';
import { TYPE_IMAGE_SYMBOLS } from '../../style/waypointColours';
import { SOURCE_IDS } from '../../types/source';
import { CACHE_SIZES, CACHE_STATUSES, WAYPOINT_TYPES } from '../../types/waypoint';
import { getListSymbol } from '../list/listSymbols';
import { AreaFilterSection } from '../overlay/AreaFilterSection';
import { AttributeSection } from './AttributeSection';
import { ChoiceChipsSection } from './ChoiceChipsSection';
import type { FilterEditorProps } from './filterFields';
import { FlagSection } from './FlagSection';
import { RatingSection } from './RatingSection';
import { SavedFilterSection } from './SavedFilterSection';
import { SymbolSections } from './SymbolSections';

interface FilterFormProps extends FilterEditorProps {
  canFilterByList: boolean;
}

export function FilterForm({ canFilterByList, ...editor }: FilterFormProps): ReactElement {
  const { t } = useTranslation();
  const { data: lists = [] } = useLists();
  const { filter, onChange } = editor;
  return (
    <>
      <SavedFilterSection canFilterByList={canFilterByList} {...editor} />
      <ChoiceChipsSection
        title={t('filter.sections.type')}
        options={WAYPOINT_TYPES.map((value) => ({
          value,
          title: t(`common.types.${value}`),
          icon: TYPE_IMAGE_SYMBOLS[value].icon,
        }))}
        values={filter.types}
        onChange={(types) => onChange({ ...filter, types })}
      />
      <FlagSection title={t('filter.sections.found')} field="found" {...editor} />
      <RatingSection field="difficulty" {...editor} />
      <RatingSection field="terrain" {...editor} />
      <SymbolSections {...editor} />
      <ChoiceChipsSection
        title={t('filter.sections.size')}
        options={CACHE_SIZES.map((value) => ({ value, title: t(`common.sizes.${value}`) }))}
        values={filter.sizes}
        onChange={(sizes) => onChange({ ...filter, sizes })}
      />
      {canFilterByList && (
        <ChoiceChipsSection
          title={t('filter.sections.lists')}
          options={lists.map(({ id, name }) => ({ value: id, title: name, icon: getListSymbol(id).icon }))}
          values={filter.listIds}
          onChange={(listIds) => onChange({ ...filter, listIds })}
        />
      )}
      <ChoiceChipsSection
        title={t('filter.sections.status')}
        options={CACHE_STATUSES.map((value) => ({ value, title: t(`common.statuses.${value}`) }))}
        values={filter.statuses}
        onChange={(statuses) => onChange({ ...filter, statuses })}
      />
      <FlagSection title={t('filter.sections.solved')} field="solved" {...editor} />
      <FlagSection title={t('filter.sections.didNotFinds')} field="hasRecentDidNotFinds" {...editor} />
      <ChoiceChipsSection
        title={t('filter.sections.source')}
        options={SOURCE_IDS.map((value) => ({ value, title: SOURCE_NAMES[value] }))}
        values={filter.sourceIds}
        onChange={(sourceIds) => onChange({ ...filter, sourceIds })}
      />
      <AreaFilterSection value={filter.area} onChange={(area) => onChange({ ...filter, area })} />
      <AttributeSection {...editor} />
    </>
  );
}
