import type { Phone } from './support/phone';

/** The signature that starts every .xlsx file, followed by binary data. */
export const WORKBOOK_BYTES = Buffer.from('504b0304140006000800', 'hex');

export async function openStudent(phone: Phone, fullName: string) {
  await phone.openMoreEntry('Cards & Students');
  await phone.getField('Name or roster number').fill(fullName);
  await phone.pressButton(new RegExp(fullName));
}

/** Goes from a student's detail back to the Scan tab. */
export async function returnToScan(phone: Phone) {
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.openTab('Scan');
}

export async function openImport(phone: Phone, kind: 'Cards' | 'Students') {
  await phone.signIn('superadmin');
  await phone.openMoreEntry('CSV Import');
  await phone.getTab(kind).click();
}

export async function pickImportFile(
  phone: Phone,
  content: string | Buffer,
  fileName = 'import.csv',
) {
  const button = phone.getButton(/^(Choose a CSV file|Change file)$/);
  await phone.pickFile(button, fileName, content);
}
