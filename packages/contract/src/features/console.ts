import { byId, pageOf } from "../core/fields";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { table } from "./bookings";

export const consoleRoutes = {
  replaceTables: route({
    method: "PUT",
    path: "/admin/events/:id/tables",
    summary: "Replace an event's tables from a text/csv sheet in yuan: label, capacity, minimum spend, deposit",
    access: "staff",
    params: byId,
    response: pageOf(table),
  }),
};

export const consoleRefusals = {
  console_staff_only: refusal(403, "The console is for venue staff and admins.", "控制台仅限场地员工和管理员使用。"),
  form_expired: refusal(403, "This form has expired. Reload the page and try again.", "表单已过期，请刷新页面后重试。"),
  sheet_missing: refusal(400, "Paste the rows or send a CSV file (text/csv).", "请粘贴表格内容或上传 CSV 文件。"),
  sheet_unreadable: refusal(
    400,
    "This can't be read as CSV. Save it as “CSV UTF-8” and try again. ({cause})",
    "无法按 CSV 读取，请另存为“CSV UTF-8”后重试。（{cause}）",
  ),
  sheet_headers: refusal(422, "No header row has these columns: {columns}.", "表头缺少以下列：{columns}。"),
  sheet_header_twice: refusal(
    422,
    "Two columns could be “{column}”. Remove one.",
    "有两列都可能是“{column}”，请删除其中一列。",
  ),
  sheet_size: refusal(422, "A sheet needs 1 to {max} rows under its header.", "表头下需要有 1 到 {max} 行。"),
  sheet_cell: refusal(422, "Row {row}, {column}{value}: {cause}", "第 {row} 行，{column}{value}：{cause}"),
  sheet_extra_cells: refusal(
    422,
    "Row {row} has more cells than the header. Put quotes around a value with a comma in it.",
    "第 {row} 行的单元格多于表头，含逗号的内容请加引号。",
  ),
  sheet_repeat: refusal(422, "Row {row}: “{value}” appears twice.", "第 {row} 行：“{value}”重复了。"),
  place_label_taken: refusal(409, "“{label}” is already in use.", "“{label}”已被使用。"),
  place_in_use: refusal(
    409,
    "“{label}” has been booked or held, so it has to stay.",
    "“{label}”已有预订或占位记录，不能删除。",
  ),
  seat_unknown: refusal(404, "No seat “{label}” is on sale.", "没有在售的座位“{label}”。"),
  quota_below_sold: refusal(
    409,
    "{count} are sold or held, so the quota can't be lower.",
    "已售出或占用 {count} 张，配额不能低于此数。",
  ),
  event_times_fixed: refusal(
    409,
    "People have booked for these times. To move the event, copy it and cancel this one.",
    "已有人按此时间预订。如需改期，请复制活动并取消本场。",
  ),
  event_ends_first: refusal(422, "The end must come after the start.", "结束时间必须晚于开始时间。"),
};
