import type { ImportReport } from '@b2b/domain';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useErrorText } from '../../hooks/useErrorText';
import { useOnline } from '../../hooks/useOnline';
import { isRefusal } from '../../services/apiError';
import { pickFile } from '../../utils/pickFile';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ImportProgress } from './ImportProgress';
import { PreviewTable } from './PreviewTable';
import { ProblemList } from './ProblemList';
import { ColumnFields, EncodingField } from './readingFields';
import { type SendImport, type Source, useImport } from './useImport';

interface ImportSheetProps {
  subject: 'products' | 'prices';
  send: SendImport;
  onClose: () => void;
}

/** Open for as long as it is mounted. The server reads the file, for the preview too. */
export function ImportSheet({ subject, send, onClose }: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  const online = useOnline();
  const { errorText } = useErrorText();
  const { source, progress, report, error, finished, run } = useImport(send);
  const closed = useRef(false);
  const saving = progress?.dryRun === false;
  const title = t(`imports.${subject}.title`);
  const preview = (next: Source): void => void run(next, true);
  const counts = ({ created, updated, unchanged }: ImportReport): string =>
    t('imports.counts', { created, unchanged, changed: updated - unchanged });

  function close(): void {
    closed.current = true;
    onClose();
  }

  async function choose(): Promise<void> {
    const file = await pickFile('csv');
    if (!file) return;
    // A corrected file is read as before.
    const isSame = source?.file.name === file.name;
    preview(isSame ? { ...source, file } : { file, encoding: 'utf-8', columns: {} });
  }

  async function save(chosen: Source): Promise<void> {
    const outcome = await run(chosen, false);
    if (!closed.current) return;
    if (outcome.finished) toast(`${t('imports.finished')}: ${counts(outcome.report!)}`);
    else
      toast(outcome.error ? errorText(outcome.error) : t('errors.import_refused'), { tone: 'bad' });
  }

  if (!source || (finished && report)) {
    const action = report
      ? { label: t('common.done'), onPress: close }
      : { label: t('imports.chooseFile'), onPress: () => attempt(choose), disabled: !online };
    return (
      <Sheet visible title={title} onClose={close} footer={<Button {...action} />}>
        {report ? (
          <Notice tone="good" title={t('imports.finished')}>
            {counts(report)}
          </Notice>
        ) : (
          <Text>{t(`imports.${subject}.hint`)}</Text>
        )}
      </Sheet>
    );
  }

  const isReady = report?.problemCount === 0 && !error;
  const retry = { label: t('common.retry'), onPress: () => preview(source) };
  const reading = { source, disabled: saving, onChange: preview };
  return (
    <Sheet
      visible
      tall
      title={title}
      onClose={close}
      footer={
        progress ? (
          <ImportProgress {...progress} />
        ) : (
          <Button
            label={t('imports.start')}
            disabled={!isReady || !online}
            onPress={() => save(source)}
          />
        )
      }
    >
      <ListRow
        icon="file-delimited-outline"
        title={source.file.name}
        className="p-0"
        trailing={
          <Button
            compact
            variant="quiet"
            label={t('imports.otherFile')}
            disabled={saving}
            onPress={() => attempt(choose)}
          />
        }
      />
      {error ? (
        <Notice tone="bad" action={isRefusal(error) ? undefined : retry}>
          {errorText(error)}
        </Notice>
      ) : null}
      {isReady && (
        <Notice tone="good" title={t('imports.ready')}>
          {counts(report)}
        </Notice>
      )}
      {report && report.problemCount > 0 && <ProblemList report={report} />}
      {report && <EncodingField {...reading} />}
      {report && report.rows.length > 0 && <PreviewTable report={report} />}
      {report && report.headers.length > 0 && <ColumnFields {...reading} report={report} />}
    </Sheet>
  );
}
