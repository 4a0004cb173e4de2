id: 321
scientific_name: Gentiana purpurea
author: L.
synonyms: []
common_names:
  de: Purpur-Enzian
  de_ch: Purpur-Enzian
  en: Purple Gentian
levels: [L3]
height_cm: [20, 60]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
warning:
  de: >-
    Vor der Blüte mit dem sehr giftigen Weißen Germer verwechselbar; dieser hat wechselständige,
    längs gefaltete Blätter.
  en: >-
    Before flowering it can be mistaken for the highly poisonous White False-helleborine, which
    has alternate, pleated leaves.
key_features:
  - organ: flower
    de: Blüten glockig, außen braunpurpurn, innen gelblich, kopfig gehäuft
    en: Flowers bell-shaped, brownish purple outside, yellowish inside, in heads
  - organ: flower
    de: Kelch auf einer Seite bis unten aufgeschlitzt
    en: Calyx slit to the base on one side
morphology:
  de: >-
    Der unverzweigte, hohle Stängel trägt Paare eilanzettlicher, glänzender Blätter mit fünf Längsnerven;
    die unteren sind gestielt. Fünf bis zehn sitzende, aufrechte Blüten drängen sich an der Spitze,
    wenige weitere darunter. Die etwa 3,5 cm lange Krone hat meist sechs stumpfe Zipfel und öffnet
    sich nur wenig.
  en: >-
    The unbranched, hollow stem bears pairs of ovate-lanceolate, glossy leaves with five lengthwise
    veins, the lower ones stalked. Five to ten sessile, upright flowers crowd at the top, with
    a few more below. The corolla, about 3.5 cm long, usually has six blunt lobes and opens only
    slightly.
facts:
  de: >-
    Die westalpine Art saurer Weiden und Zwergstrauchheiden erreicht Deutschland nur im Allgäu
    und kommt weit entfernt auch in Südnorwegen vor. Hummeln zwängen sich in die zart nach Rosen
    duftenden Blüten.
  en: >-
    A western Alpine species of acid pastures and dwarf-shrub heaths, it reaches Germany only
    in the Allgäu and reappears far away in southern Norway. Bumblebees force their way into the
    faintly rose-scented flowers.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, red]
  flower_shape: [bell]
  flower_shade: [dark]
  petal_count: [five, six]
  flower_size: [20_to_40_mm]
  inflorescence: [head, whorls]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [spotted, two_colored]
  spur: [none]
  calyx: [fused]
  stamen_count: [five, six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green, dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland, heath, tall_herbs]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
