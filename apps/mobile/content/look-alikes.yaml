# Groups of characters that learners confuse. Each tip says what sets that member apart from the
# rest of its group. A character may be in several groups.
#
# The grader refuses one member written for another. So pairs that handwriting cannot tell apart
# stay out: へ ヘ, り リ, ー 一, カ 力, エ 工, ロ 口, タ 夕, ニ 二, ハ 八, and small and full-size kana.

# Hiragana
- あ: In あ the last stroke starts on its own at the upper right and crosses the upright.
  お: In お the upright runs on into the loop, and a dot sits at the upper right.
- あ: あ has a bar across the top.
  め: め has no bar across the top.
- ぬ: ぬ ends in a small loop.
  め: め ends in an open sweep, with no small loop.
- の: の is one stroke, and nothing sticks out at the top.
  め: め has two strokes, and both stick out at the top.
- わ: わ ends by curving back inwards.
  れ: れ ends by kicking out to the right.
  ね: ね ends in a small loop.
- る: る ends in a small loop.
  ろ: ろ ends in an open sweep, with no loop.
- い: い is wide, and its right stroke is the shorter one.
  り: り is narrow, and its right stroke is much longer.
- い: The strokes of い stand side by side.
  こ: The strokes of こ lie one above the other.
- き: き has two bars.
  さ: さ has only one bar.
- さ: The bottom curve of さ opens to the right.
  ち: The bottom curve of ち opens to the left.
- ち: ち starts with a bar, and the second stroke crosses it.
  ら: ら starts with a dot, and nothing crosses it.
- う: In う the second stroke is one smooth curve.
  ら: In ら the second stroke drops straight down before it curves.
- う: う is tall and has a dot on top.
  つ: つ is wide and has no dot.
- は: は has one bar, and its looped stroke pokes out above it.
  ほ: ほ has two bars, and nothing pokes out above the top one.
- け: け ends in a long sweep, with no loop.
  は: は ends in a loop.
- ま: ま has no stroke on its left, and its upright pokes out at the top.
  ほ: ほ has a stroke on its left, and nothing pokes out above its top bar.
- ま: ま has two bars that cross the upright.
  よ: よ has one short bar, on the right only.
- ま: ま ends in a loop, and its bars come first.
  も: も curves up like a fish hook, and its bars come last.
- た: The lower right of た is two short strokes.
  な: The lower right of な is a loop.
- こ: こ is just two strokes, one above the other.
  に: に has an upright stroke on its left.
  た: た has a cross on its left.
- す: After its loop, す sweeps down to the left.
  む: After its loop, む swings to the right, and it has a dot.
- そ: そ zigzags at the top before it curves.
  て: て has a single bar before it curves.
- く: く points to the left.
  へ: へ points upwards.
- し: し goes down, then curves up to the right.
  つ: つ goes right, then curves down to the left.
- ば: ば has two ticks at the upper right.
  ぱ: ぱ has a small ring at the upper right.
- び: び has two ticks at the upper right.
  ぴ: ぴ has a small ring at the upper right.
- ぶ: ぶ has two ticks at the upper right.
  ぷ: ぷ has a small ring at the upper right.
- べ: べ has two ticks at the upper right.
  ぺ: ぺ has a small ring at the upper right.
- ぼ: ぼ has two ticks at the upper right.
  ぽ: ぽ has a small ring at the upper right.

# Katakana
- シ: In シ the last stroke sweeps up, and the dots are stacked on the left.
  ツ: In ツ the last stroke sweeps down, and the dots line up along the top.
- ジ: In ジ the long stroke sweeps up, and the dots are stacked on the left.
  ヅ: In ヅ the long stroke sweeps down, and the dots line up along the top.
- ソ: In ソ the long stroke sweeps down from the top, beside a slanting dot.
  ン: In ン the long stroke sweeps up from the bottom.
  リ: In リ both strokes start straight down, side by side.
- ノ: ノ is a single sweep.
  ソ: ソ has a dot beside its sweep, not touching it.
  メ: In メ the second stroke crosses the sweep.
- コ: In コ the bottom bar stops at the corner.
  ユ: In ユ the bottom bar runs well past the corner.
- コ: コ is open on the left and empty inside.
  ヨ: ヨ has a bar in the middle.
  ロ: ロ is closed on all four sides.
- エ: In エ the upright hangs from the middle of the top bar.
  ユ: In ユ the top bar turns down at its right end.
- ス: In ス the last stroke starts on the sweep and does not cross it.
  ヌ: In ヌ the last stroke crosses the sweep.
- ク: ク is narrow, and its first stroke slants down to the left.
  ワ: ワ is wide, and its first stroke goes straight down.
- ク: ク is empty inside, and its top bar turns into the sweep.
  タ: タ has a short stroke inside.
  ケ: In ケ the bar sticks out to the right of the sweep.
- ウ: ウ has a short stroke on top.
  ワ: ワ has a short stroke on the left and none on top.
  フ: フ is one stroke, with nothing on its left or on top.
- フ: フ is a single stroke.
  ラ: ラ has a separate short bar on top.
  ヲ: In ヲ two bars both meet the sweep.
- ア: In ア the last stroke is a long sweep down to the left.
  マ: In マ the last stroke is a short dot down to the right.
- マ: The corner of マ is at the upper right.
  ム: The corner of ム is at the lower left.
- チ: チ starts with a sweep to the left, and its last stroke crosses the bar.
  テ: テ starts with a level bar, and its last stroke hangs below the second bar.
- ナ: ナ starts with a level bar.
  メ: Both strokes of メ slant.
- ニ: ニ has two level bars.
  ミ: ミ has three slanting strokes.
- ル: ル has a sweep on its left.
  レ: レ is a single stroke.
- オ: オ has one long sweep, on the left.
  ホ: ホ has a short, separate stroke on each side.
- バ: バ has two ticks at the upper right.
  パ: パ has a small ring at the upper right.
- ビ: ビ has two ticks at the upper right.
  ピ: ピ has a small ring at the upper right.
- ブ: ブ has two ticks at the upper right.
  プ: プ has a small ring at the upper right.
- ベ: ベ has two ticks at the upper right.
  ペ: ペ has a small ring at the upper right.
- ボ: ボ has two ticks at the upper right.
  ポ: ポ has a small ring at the upper right.

# Hiragana and katakana
- か: か is rounded and has a dot on its right.
  カ: カ is angular and has no dot.
- や: や has a dot on top.
  ヤ: ヤ is angular and has no dot.
- せ: せ has two uprights crossing its bar.
  セ: セ has one upright, and its bar folds back at the end.
- し: し has a round bottom.
  レ: レ has a sharp corner at the bottom.

# Kanji
- 土: In 土 the bottom bar is the longer one.
  士: In 士 the top bar is the longer one.
- 未: In 未 the top bar is the shorter one.
  末: In 末 the top bar is the longer one.
- 人: In 人 the left stroke is the taller one, and the right one props it up.
  入: In 入 the right stroke is the taller one, and it leans over the left.
  八: In 八 the two strokes do not touch.
- 千: 千 starts with a sweep down to the left.
  干: 干 starts with a level bar, drawn left to right.
- 刀: In 刀 nothing pokes out at the top.
  力: In 力 the sweep pokes out at the top.
- 午: In 午 the upright starts at the top bar.
  牛: In 牛 the upright pokes out above the top bar.
- 失: In 失 the long sweep pokes out above the top bar.
  矢: In 矢 the long sweep starts at the top bar.
- 右: In 右 the sweep comes first and pokes out above the bar.
  石: In 石 the bar comes first, and the sweep hangs below it.
- 右: 右 has a box, 口, under its bar.
  左: 左 has 工 under its bar.
  友: 友 has 又 under its bar.
- 待: 待 has two sweeps and an upright on its left.
  持: '持 has a hand on its left: a hooked upright with two strokes across it.'
  特: 特 has a narrow 牛, cow, on its left.
  時: 時 has 日, sun, on its left.
- 大: 大 has no dot.
  犬: 犬 has a dot at the upper right.
  太: 太 has a dot between its legs.
- 天: In 天 nothing pokes out above the top bar.
  夫: In 夫 the sweep pokes out above the top bar.
- 日: 日 has one bar inside and nothing on top.
  目: 目 has two bars inside and nothing on top.
  白: 白 has one bar inside and a short sweep on top.
  自: 自 has two bars inside and a short sweep on top.
- 白: 白 has no bar above it.
  百: 百 has a long bar across the top.
- 木: 木 has no short bar near its foot.
  本: 本 has a short bar near its foot.
- 休: The right side of 休 is 木.
  体: The right side of 体 is 本, with a short bar near its foot.
- 九: 九 ends in a curve that swings right and hooks up.
  力: In 力 the bent stroke hooks back to the left.
- 九: 九 has no dot.
  丸: 丸 has a dot across its sweep.
- 万: 万 has nothing above its bar.
  方: 方 has a dot above its bar.
- 小: 小 has three strokes, with nothing below them.
  少: 少 has a long sweep underneath.
- 水: 水 has no dot.
  氷: 氷 has a dot at the upper left.
- 上: 上 has one short bar, on the right of the upright.
  土: In 土 the upper bar crosses the upright.
- 上: 上 has only one upright.
  止: 止 has a second, short upright on the left.
  正: 正 is 止 with a bar across the top.
- 工: In 工 the upright stays between the two bars.
  土: In 土 the upright pokes out at the top.
- 王: 王 has no dot.
  玉: 玉 has a dot at the lower right.
  主: 主 has a dot on top.
- 十: 十 is a plain cross.
  千: 千 has a sweep on top of its cross.
- 手: The upright of 手 hooks to the left.
  毛: The last stroke of 毛 bends to the right.
- 牛: 牛 has two bars, and its upright runs out at the bottom.
  生: 生 has three bars, and its upright stops on the last.
- 金: 金 has two dots above its bottom bar.
  全: 全 has no dots.
- 学: 学 has three small strokes on top.
  字: 字 has one dot on top.
- 子: 子 has a bar across its middle.
  了: 了 has no bar across its middle.
- 見: The right leg of 見 bends and hooks up.
  貝: 貝 stands on two short, straight legs.
- 四: 四 is a box with nothing above it.
  西: 西 has a bar above its box.
- 名: 名 starts with 夕, which has a dot inside.
  各: The top of 各 ends in a long sweep to the right.
- 名: 名 has a box, 口, under 夕.
  多: 多 is 夕 twice.
- 車: 車 has a long bar near the bottom.
  東: 東 has two sweeps at the bottom.
- 円: 円 has an upright and a bar inside.
  内: 内 has 人 inside, poking out at the top.
- 山: 山 is one row of three uprights.
  出: 出 has two rows, on one long upright.
- 先: 先 starts with a short sweep and has two bars.
  光: 光 has a small stroke on each side of its upright, and one bar.
- 間: 間 has 日, sun, inside the gate.
  聞: 聞 has 耳, ear, inside the gate.
  問: 問 has 口, mouth, inside the gate.
  門: 門 is the empty gate.
- 開: 開 has two bars and two legs inside the gate.
  閉: 閉 has 才 inside the gate.
- 今: 今 has a bar and one bent stroke under its roof.
  会: 会 has two bars and a ム shape under its roof.
  合: 合 has a bar and a box under its roof.
- 話: The right side of 話 is 舌, tongue.
  語: The right side of 語 is 五 over 口.
  読: The right side of 読 is 売, sell.
  説: The right side of 説 is two dots over 兄.
- 来: 来 has a bar above its two dots.
  米: 米 has no bar above its two dots.
- 半: In 半 the upright pokes out at the top, between the dots.
  平: 平 has a bar across the very top.
- 北: The two halves of 北 face away from each other.
  比: The two halves of 比 face the same way.
- 母: 母 has two dots inside and nothing on top.
  毎: 毎 has a sweep and a bar on top, and one line through its middle.
- 毎: 毎 has nothing on its left.
  海: 海 has three drops of water on its left.
- 古: 古 has a cross on top of its box.
  占: In 占 the short bar is on the right of the upright only.
- 買: 買 has a wide box with two uprights on top.
  員: 員 has a small, empty box on top.
  貝: 貝 has nothing on top.
- 父: 父 starts with two separate, slanting strokes.
  文: 文 starts with a dot and a bar.
- 電: 電 ends in a tail that bends right and hooks up.
  雷: 雷 has a plain 田 under the rain, with no tail.
  雪: 雪 has a ヨ shape under the rain.
- 雨: 雨 has four dots inside.
  両: 両 has a 山 shape inside.
- 書: 書 has a stack of bars on one upright above 日.
  昼: 昼 has 尺 above 日, and a bar below it.
- 新: The right side of 新 is 斤, axe.
  親: The right side of 親 is 見, see.
- 何: 何 has a person on its left, and its bar sticks out to the right.
  同: 同 has a frame on three sides, with a bar and a box inside.
  向: 向 has a short sweep on top, and only a box inside.
- 耳: In 耳 the top and bottom strokes stick out, and the right side runs long.
  目: 目 is a closed box with nothing sticking out.
- 足: 足 has a box on top.
  走: 走 has 土 on top.
- 安: 安 has 女, woman, under its roof.
  字: 字 has 子, child, under its roof.
- 駅: The right side of 駅 is 尺.
  験: The right side of 験 has a roof over a box and 人.
- 田: In 田 the upright stays inside the box.
  由: In 由 the upright pokes out at the top.
  申: In 申 the upright pokes out at the top and the bottom.
- 林: 林 is two trees.
  森: 森 is three trees.
- 村: The right side of 村 is 寸, with a hook and a dot.
  林: The right side of 林 is a second tree.
- 地: 地 has 土, earth, on its left.
  池: 池 has three drops of water on its left.
  他: 他 has a person on its left.
- 住: 住 has a person on its left.
  注: 注 has three drops of water on its left.
- 使: In 使 the box is empty but for the sweep, which pokes out at the top.
  便: In 便 the box has a bar inside, and nothing pokes out at the top.
- 鳥: 鳥 has four dots at the bottom.
  島: 島 has 山, mountain, at the bottom.
- 姉: The right side of 姉 is 市.
  妹: The right side of 妹 is 未.
- 用: 用 has an upright through its middle.
  月: 月 has only two bars inside.
- 心: 心 has no sweep through it.
  必: 必 has a long sweep through it.
- 元: 元 has two bars above its legs.
  兄: 兄 has a box above its legs.
- 考: 考 ends in a bent stroke that hooks to the left.
  老: 老 ends in a ヒ shape.
  者: 者 ends in 日.
- 知: The left side of 知 is 矢, arrow.
  和: The left side of 和 is a tree with a sweep on top.
- 室: 室 has a roof with a dot on top.
  屋: 屋 has a long sweep down its left side.
- 動: 動 has nothing to the left of 重.
  働: 働 has a person on its left.
- 運: 運 has a cover above 車.
  連: 連 has no cover above 車.
- 遠: 遠 sits on a road that sweeps along the bottom.
  園: 園 is closed in a box.
- 旅: The lower right of 旅 has no bar.
  族: The lower right of 族 is 矢, arrow.
- 暑: 暑 has 日, sun, on top.
  署: 署 has a wide box with two uprights on top.
- 料: The left side of 料 is 米, rice.
  科: The left side of 科 is a tree with a sweep on top.
- 飲: The right side of 飲 is 欠.
  飯: The right side of 飯 is 反.
- 貸: The top of 貸 is 代.
  質: The top of 質 is 斤 twice.
- 軽: The right side of 軽 is 又 over 土.
  転: The right side of 転 is two bars over a ム shape.
- 究: 究 has 九 at the bottom.
  空: 空 has 工 at the bottom.
- 黒: 黒 has four dots at the bottom.
  里: 里 has no dots.
- 肉: 肉 has 人 twice inside.
  内: 内 has 人 once inside.
- 公: 公 has a ム shape at the bottom.
  分: 分 has 刀, knife, at the bottom.
- 思: 思 has 田 over 心.
  恩: 恩 has 因 over 心.
- 計: 計 has 言, words, on its left.
  針: 針 has 金, metal, on its left.
- 銀: 銀 has 金, metal, on its left.
  根: 根 has 木, tree, on its left.
- 民: 民 has a closed box at the top.
  氏: 氏 starts with a sweep and has no box.
- 弟: 弟 has two dots on top.
  第: 第 has bamboo, a small 竹, on top.
- 理: 理 has 王 on its left.
  埋: 埋 has 土 on its left.
- 建: 建 has no person on its left.
  健: 健 has a person on its left.
- 二: 二 has two bars.
  三: 三 has three bars.
- 五: The upright of 五 runs from the top bar to the bottom one.
  互: 互 has two bent strokes that lock together between its bars.
- 六: 六 has a plain bar under its dot.
  穴: 穴 has a roof that turns down at both ends.
- 下: 下 has one short stroke, on the right of the upright.
  不: 不 also has a long sweep to the left.
- 中: 中 has no bar inside its box.
  申: 申 has a bar inside its box.
- 口: 口 is an empty box.
  日: 日 has a bar inside.
- 川: 川 has no dots.
  州: 州 has a dot beside each of its three long strokes.
- 年: 年 has three bars, and a short upright on its left.
  午: 午 has only two bars.
- 食: 食 has a roof of two sweeps.
  良: 良 has only a dot on top.
- 青: 青 has nothing on its left.
  晴: 晴 has 日, sun, on its left.
  清: 清 has three drops of water on its left.
- 物: The right side of 物 is a hooked stroke with sweeps inside.
  特: The right side of 特 is 寺, temple.
- 朝: The left side of 朝 is 日 between two crosses.
  期: The left side of 期 stands on two short legs.
- 道: 道 has 首, neck, on its road.
  週: 週 has a frame around 土 and 口 on its road.
  通: 通 has a マ shape over 用 on its road.
- 国: 国 has 玉, jewel, in its box.
  図: 図 has two dots and a cross in its box.
- 教: The lower left of 教 is 子, child.
  数: The lower left of 数 is 女, woman.
- 頭: The left side of 頭 is 豆, bean.
  顔: The left side of 顔 ends in three sweeps.
  題: The left side of 題 ends in a long sweep under the right side.
- 医: 医 has 矢, arrow, inside.
  区: 区 has two crossed strokes inside.
- 病: 病 has a bar over 内 inside.
  痛: 痛 has a マ shape over 用 inside.
- 楽: 楽 has nothing above its 白.
  薬: 薬 has grass, a bar with two short uprights, on top.
- 音: 音 ends with 日.
  意: 意 has 心, heart, underneath.
- 悪: 悪 starts with a level bar, and two uprights run through its box.
  急: 急 starts with a ク shape over a ヨ shape.
- 秋: The right side of 秋 is 火, fire.
  私: The right side of 私 is a ム shape.
- 紙: 紙 has 糸, thread, on its left.
  低: 低 has a person on its left, and a bar underneath.
- 歩: 歩 ends in a long sweep to the left.
  走: 走 ends in a long sweep to the right.
- 度: 度 has 又 at the bottom.
  席: 席 has 巾, cloth, at the bottom.
- 写: 写 has a cover on top.
  与: 与 has no cover.
- 真: 真 has a cross on top and stands on two legs.
  直: 直 has a cross on top, and an L shape instead of legs.
  具: 具 stands on two legs and has no cross on top.
- 場: 場 has 土, earth, on its left.
  湯: 湯 has three drops of water on its left.
- 仕: The right side of 仕 is 士, with two bars.
  任: The right side of 任 has a sweep above its two bars.
- 重: 重 has a sweep and a bar above its box.
  里: 里 has nothing above its box.
- 着: 着 has two dots on top.
  看: 看 starts with a single flat sweep.
- 作: 作 has a person on its left.
  昨: 昨 has 日, sun, on its left.
- 声: 声 ends in one long sweep down its left side.
  売: 売 stands on two legs.
- 味: 味 has 口, mouth, on its left.
  妹: 妹 has 女, woman, on its left.
- 始: 始 has 女, woman, on its left.
  治: 治 has three drops of water on its left.
- 行: 行 has nothing between its two halves.
  街: 街 has 土 twice in the middle.
  術: 術 has a tree shape with a dot in the middle.
- 南: 南 has a frame around its two dots and lower bars.
  幸: 幸 has no frame.
- 南: 南 has a cross on top, and no box inside its frame.
  商: 商 has two dots above its frame, and a box, 口, inside.
- 長: 長 has nothing on its left.
  張: 張 has 弓, bow, on its left.
  帳: 帳 has 巾, cloth, on its left.
- 七: In 七 the bar is straight, and the upright bends to the right.
  九: In 九 the bar bends down and hooks, and the sweep runs to the left.
- 七: The upright of 七 bends to the right at its foot.
  十: The upright of 十 runs straight down.
- 魚: 魚 has a ク shape above its box, and only dots below it.
  黒: 黒 has nothing above its box, and two bars between the box and the dots.
- 魚: 魚 has four dots at the bottom.
  角: 角 has no dots, and the sides of its box run down as legs.
- 高: 高 ends in a frame with a second box inside.
  京: 京 ends in 小, small.
  亭: 亭 ends in a cover over 丁.
- 店: 店 has a dot and a bar above 占.
  居: 居 has a flat box above 古.
- 店: 店 has a roof above 占, and a long sweep on its left.
  点: 点 has four dots under 占.
- 曜: 曜 has 日, sun, on its left.
  濯: 濯 has three drops of water on its left.
  躍: 躍 has a narrow 足, foot, on its left.
- 火: 火 stands on two sweeps, with a dot on each side.
  水: 水 has a straight, hooked upright down its middle.
- 火: 火 has a dot on each side.
  人: 人 has no dots.
- 社: The right side of 社 is 土, earth.
  礼: The right side of 礼 is one stroke that bends and hooks up.
  祉: The right side of 祉 is 止, stop.
- 社: 社 has a ネ shape on its left, and its bottom bar is the longer one.
  仕: 仕 has a person on its left, and its top bar is the longer one.
- 外: The right side of 外 is an upright with a dot.
  列: The right side of 列 is two uprights, and a bar lies above its 夕.
- 外: In 外 the upright and its dot stand beside 夕.
  処: In 処 a long sweep runs under the right side.
- 言: 言 has only level bars between its top stroke and its empty box.
  音: 音 has 立, stand, above a box with a bar inside.
- 言: 言 has nothing on its left.
  信: 信 has a person on its left.
- 立: 立 has nothing on its left.
  位: 位 has a person on its left.
  泣: 泣 has three drops of water on its left.
- 校: 校 has 木, tree, on its left.
  絞: 絞 has 糸, thread, on its left.
  較: 較 has 車, car, on its left.
- 校: The right side of 校 has a dot and a bar on top.
  枝: The right side of 枝 has a cross on top.
- 町: 町 has 田, field, on its left.
  打: '打 has a hand on its left: a hooked upright with two strokes across it.'
  灯: 灯 has 火, fire, on its left.
- 去: 去 has 土 on top.
  会: 会 has a roof of two sweeps on top.
- 去: 去 has nothing on its left.
  法: 法 has three drops of water on its left.
- 所: 所 has 戸, door, on its left.
  折: '折 has a hand on its left: a hooked upright with two strokes across it.'
  近: 近 sits on a road that sweeps along the bottom.
- 事: 事 starts with a bar and a box.
  争: 争 starts with a ク shape.
- 事: The upright of 事 runs out at the bottom and hooks.
  書: 書 ends with 日.
- 館: 館 has a narrow 食, food, on its left.
  管: 管 has bamboo, a small 竹, on top.
- 館: The right side of 館 has a roof over two joined boxes.
  飯: The right side of 飯 is 反.
- 家: 家 has a roof with a dot on top.
  象: 象 has a ク shape and a box on top.
- 送: 送 has two dots over 天 on its road.
  迷: 迷 has 米, rice, on its road.
  逆: 逆 has a cup shape under its bar, with a sweep through it.
- 終: 終 has two dots at the lower right.
  絡: 絡 has a box, 口, at the lower right.
- 終: 終 has 糸, thread, on its left.
  冬: 冬 has nothing on its left.
- 茶: 茶 has a roof of two sweeps under its grass.
  菜: 菜 has a flat sweep and three dots under its grass.
- 茶: 茶 has grass, a bar with two short uprights, on top.
  余: 余 has nothing above its roof.
- 赤: Under its 土, 赤 has two legs with a dot on each side.
  走: Under its 土, 走 ends in a long sweep to the right.
- 好: The right side of 好 is 子, child.
  如: The right side of 如 is 口, mouth.
  妃: The right side of 妃 is 己, self, shaped like a squared-off 2.
- 色: 色 ends in one stroke that runs down the left and along the bottom.
  免: 免 stands on two legs.
- 気: 気 has two crossed strokes inside.
  汽: 汽 is empty inside, and has three drops of water on its left.
- 前: 前 has no dots at the bottom.
  煎: 煎 has four dots at the bottom.
- 後: The upper right of 後 is two bent strokes and a dot.
  復: The upper right of 復 is a sweep and a bar over 日.
- 後: 後 has two sweeps and an upright on its left.
  俊: 俊 has a person, with only one sweep, on its left.
- 男: 男 has nothing above its 田.
  勇: 勇 has a マ shape on top.
- 男: 男 has 力, strength, under 田.
  思: 思 has 心, heart, under 田.
- 女: 女 starts with a bent stroke that crosses the bar.
  文: 文 starts with a dot, and nothing crosses its bar.
- 女: 女 has no roof.
  安: 安 has a roof with a dot on top.
- 花: 花 has grass, a bar with two short uprights, on top.
  化: 化 has nothing on top.
- 勉: 勉 has 力, strength, on its long right leg.
  免: 免 has nothing beside it.
  晩: 晩 has 日, sun, on its left.
- 強: The right side of 強 is a ム shape over 虫, insect.
  張: The right side of 張 is 長, long.
- 強: 強 has 弓, bow, on its left, and a ム shape above 虫.
  独: 独 has a curved upright with two sweeps on its left, and nothing above 虫.
- 院: 院 has a B shape with a long stem on its left.
  完: 完 has nothing on its left.
- 歌: The left side of 歌 is 可 twice.
  飲: The left side of 飲 is a narrow 食, food.
  欲: The left side of 欲 is 谷, valley.
- 夜: 夜 has no drops of water on its left.
  液: 液 has three drops of water on its left.
- 夜: In 夜 the person stands under the top bar.
  依: In 依 the person stands to the left of the bar.
