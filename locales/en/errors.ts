import type * as de from '../de';

export const errors: typeof de.errors = {
  // Requests
  daily_limit_reached: 'You have reached today’s limit. Please try again tomorrow.',
  damaged_file: 'This file is damaged. Please choose another one.',
  email_in_use: 'This e-mail address already belongs to another account.',
  file_too_large: 'The file is larger than 20 MB. Please choose a smaller one.',
  forbidden: 'Your account isn’t allowed to do that.',
  image_too_large: 'The picture is too large. Please choose a lower resolution.',
  invalid_code: 'The code is wrong or has expired. Check it, or ask for a new one.',
  invalid_input: 'Please check what you entered.',
  invalid_invite: 'This law firm code is invalid, has expired or was already used.',
  invalid_state: 'Things have changed in the meantime. Please reload.',
  mail_unavailable: 'We couldn’t send the e-mail. Please try again in a moment.',
  network: 'Can’t reach the server. Please check your connection.',
  not_found: 'This no longer exists, or you don’t have access to it.',
  pdf_password_protected: 'The PDF is protected by a password. Please save it without one.',
  storage_unavailable: 'The file couldn’t be saved. Please try again in a moment.',
  too_many_code_requests: 'You have asked for too many codes. Please try again in an hour.',
  too_many_requests: 'That was too many attempts. Please try again later.',
  unauthorized: 'Your session has expired. Please sign in again.',
  unavailable: 'The service is having trouble. Please try again in a moment.',
  unknown: 'Something went wrong. Please try again.',
  unsupported_file_type: 'This file type won’t work. Please choose a PDF, JPEG or PNG.',

  // Fields
  after_receipt: 'The date can’t be after the day you received the dismissal.',
  before_receipt: 'The date can’t be before the day you received the dismissal.',
  code_incomplete: 'Please enter all six digits.',
  date_ambiguous:
    'Please write it with dots: day.month.year. Otherwise day and month are ambiguous.',
  date_does_not_exist: 'That month doesn’t have this day.',
  date_in_future: 'The date can’t be in the future.',
  date_incomplete: 'Please enter day, month and year, for example 25.03.2017.',
  date_month_invalid: 'The month must be between 1 and 12. The day comes first.',
  date_too_late: 'The date is too late.',
  date_too_old: 'The date is too far in the past.',
  date_year_invalid: 'Please check the year and enter it with four digits.',
  invalid: 'Please check this entry.',
  invalid_email: 'Please enter a complete e-mail address.',
  invalid_postcode: 'A postcode has five digits.',
  out_of_range: 'This value is too large or too small.',
  required: 'This is still missing.',
  too_long: 'The text is too long.',
  unsupported_character:
    'A character here can’t be printed. Please use Latin letters, as in your passport.',
};
