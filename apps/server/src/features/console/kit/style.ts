export const CONSOLE_STYLE = `
.shell{display:grid;grid-template-columns:208px minmax(0,1fr);min-height:100vh}
.side{border-right:1px solid var(--line);padding:16px 12px;display:flex;flex-direction:column;gap:4px}
.side strong{padding:8px 12px;font-size:17px}.sections{display:grid;gap:4px}.side form{margin-top:12px}
.side a,.tabs a{display:flex;align-items:center;min-height:44px;padding:0 12px;border-radius:8px;color:var(--ink);text-decoration:none;white-space:nowrap}
.tabs{display:flex;gap:8px;flex-wrap:wrap}.tabs a{border:1px solid var(--line)}
a[aria-current]{background:var(--accent-tint);color:var(--accent-ink);font-weight:600}
main.stack{gap:16px}.shell main{padding:24px;max-width:1120px}
.fields{display:grid;grid-template-columns:repeat(auto-fill,minmax(min(240px,100%),1fr));gap:12px}
.field{display:flex;flex-direction:column;gap:4px}.field.wide{grid-column:1/-1}.field label{font-size:13px;font-weight:600}
.field>input,.field>select,.field>textarea{width:100%;min-width:0}
.field .tick{display:flex;align-items:center;gap:8px;min-height:44px;font-size:16px;font-weight:400}.tick input{flex:none;min-height:0;width:20px;height:20px}
[aria-invalid=true]{border-color:var(--danger)}.cause,.button.danger{color:var(--danger)}
.button{min-height:44px;white-space:nowrap}form .button{align-self:flex-start}
fieldset{margin:0;padding:0;border:0;min-width:0}.button:disabled{opacity:.5;cursor:default}
.brief{display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:2;overflow:hidden}
.row{display:flex;flex-wrap:wrap;gap:8px;align-items:center}
.halves{display:grid;grid-template-columns:repeat(auto-fit,minmax(min(380px,100%),1fr));gap:16px;align-items:start}
summary{padding:11px 0;cursor:pointer;font-weight:600}:is(summary,.folded) .caption{font-weight:400}.halves :is(summary,.folded) .caption{display:block}details.card{padding:0 12px}details[open]{padding-bottom:12px}
.folded{display:list-item;list-style:inside disclosure-closed;padding:11px 12px;color:inherit;font-weight:600;text-decoration:none}#open{scroll-margin-top:64px}
.scroll{overflow-x:auto}table{width:100%;border-collapse:collapse;overflow-wrap:normal}
th{font-size:13px;color:var(--ink-soft);white-space:nowrap}th,td{padding:10px 12px;text-align:left;border-bottom:1px solid var(--line)}
td{max-width:420px;overflow-wrap:break-word}.figure{text-align:right;font-variant-numeric:tabular-nums;white-space:nowrap}time{white-space:nowrap}
.badge{padding:2px 8px;border-radius:8px;font-size:13px;font-weight:600;white-space:nowrap;background:var(--fill)}
.badge.success{background:var(--success-tint);color:var(--success)}.badge.warning{background:var(--warning-tint);color:var(--warning)}.badge.danger{background:var(--danger-tint);color:var(--danger)}
.picture{width:120px;max-height:160px;object-fit:cover;border-radius:8px}progress{width:100%;accent-color:var(--accent)}
.bubble{max-width:80%;align-self:flex-start;padding:8px 12px;border-radius:10px;background:var(--fill);white-space:pre-wrap}
.bubble.ours{align-self:flex-end;background:var(--accent);color:var(--on-accent)}
.plan{width:100%;max-height:80vh;border:1px solid var(--line);border-radius:10px}
.plan text{fill:var(--ink);text-anchor:middle;dominant-baseline:central;font-size:16px}
.plan .area{fill:var(--fill);stroke:var(--line)}.plan .place{fill:var(--accent-tint);stroke:var(--accent-ink)}
@media (max-width:760px){
.shell{display:block}.shell main{padding:16px}
.side{flex-flow:row wrap;align-items:center;padding:8px 16px;border-right:0;border-bottom:1px solid var(--line)}
.side strong{flex:1;padding:0}.side form{margin:0}.side>a{padding:0 8px}.side .button{padding:8px}
.sections{order:1;width:100%;display:grid;grid-template-columns:repeat(4,1fr)}.sections a{justify-content:center;padding:0 4px}
.tabs{gap:4px}.tabs a{flex:auto;justify-content:center;padding:0 1px;font-size:13px}
.stacked thead{display:none}.stacked tr{display:block;padding:8px 0;border-bottom:1px solid var(--line)}
.stacked td{display:grid;grid-template-columns:80px minmax(0,1fr);gap:0 8px;align-items:baseline;max-width:none;padding:2px 0;border:0;text-align:left}
.stacked td::before{content:attr(data-title);font-size:13px;color:var(--ink-soft)}.stacked td:has(>div:empty){display:none}
}
`;
