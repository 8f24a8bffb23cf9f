import { formatNumericDate } from "@/lib/dates";
import { formatAmount } from "@/lib/money";

import type { PhotoSubject } from "../sample/load-sample-records";
import { drawJpeg } from "./browser-images";

function drawVoucher(
  context: CanvasRenderingContext2D,
  subject: PhotoSubject & { ownerType: "voucher" },
) {
  context.fillStyle = "#22252a";
  context.font = "bold 28px sans-serif";
  context.fillText(subject.party, 36, 72, 348);
  context.font = "20px monospace";
  context.fillText(`Date ${formatNumericDate(subject.date)}`, 36, 112);
  context.font = "bold 26px monospace";
  context.fillText(`TOTAL ${formatAmount(subject.amountCents, "USD")}`, 36, 440, 348);
  context.font = "16px monospace";
  context.fillText("Sample voucher", 36, 510);
  context.fillStyle = "#c4c1b8";
  for (let top = 160; top < 380; top += 44) {
    context.fillRect(36, top, 150 + ((subject.amountCents + top * 7) % 90), 10);
    context.fillRect(324, top, 60, 10);
  }
}

function drawLandscape(context: CanvasRenderingContext2D, day: number) {
  const circles = [
    { color: `hsl(${190 + day} 55% 82%)`, x: 280, y: 210, radius: 400 },
    { color: "#f3d48a", x: 120 + day * 10, y: 100, radius: 44 },
    { color: "#8fb58a", x: 100, y: 620, radius: 380 },
    { color: "#5f9470", x: 500, y: 680, radius: 400 },
  ];
  for (const { color, x, y, radius } of circles) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
}

export function drawSamplePhoto(subject: PhotoSubject) {
  return subject.ownerType === "voucher"
    ? drawJpeg({ width: 420, height: 560 }, 0.7, (context) => drawVoucher(context, subject))
    : drawJpeg({ width: 560, height: 420 }, 0.7, (context) =>
        drawLandscape(context, Number(subject.date.slice(8))),
      );
}
