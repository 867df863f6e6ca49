import moment from 'moment';

/** "8 Jan 2027". A printed page is read long after it is made, so each date has its year. */
export function formatFullDate(date) {
  return moment(date).format('D MMM YYYY');
}
