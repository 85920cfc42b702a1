// Every export is a Job that the workers take.
export { tickJob } from './tick';
export { pushMessagesJob } from '../services/notifications/pushMessages';
export { mailRunNoticeJob, pushRunNoticeJob } from '../services/notifications/runNotices';
export { pushReminderJob } from '../services/notifications/sendReminders';
export { mailReportJob } from '../services/people/reports';
export { erasePhotoJob } from '../services/photos/releasePhotos';
