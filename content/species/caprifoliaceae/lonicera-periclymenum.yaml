id: 434
scientific_name: Lonicera periclymenum
author: L.
synonyms: []
common_names:
  de: Wald-Geißblatt
  de_ch: Wald-Geissblatt
  en: Honeysuckle
levels: [SILVER]
height_cm: [200, 600]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die roten Beeren können Erbrechen und Bauchschmerzen hervorrufen.
  en: The red berries can bring on vomiting and stomach pain.
key_features:
  - organ: habit
    de: Windende Liane, oberstes Blattpaar nicht verwachsen
    en: Twining climber, top pair of leaves not fused
  - organ: flower
    de: Langröhrige, cremegelbe, duftende Blüten in gestielten Köpfen
    en: Long-tubed, creamy, fragrant flowers in stalked heads
morphology:
  de: >-
    Der Schlingstrauch windet sich mit hohlen Trieben an Gehölzen empor. Die elliptischen, unterseits
    blaugrünen Blätter sind kurz gestielt, die obersten sitzend, aber getrennt. An den Zweigenden
    stehen Köpfe aus 4–5 cm langen, zweilippigen, außen drüsigen Blüten, die gelblich weiß und
    oft rot überlaufen sind. Die dunkelroten Beeren sitzen gedrängt.
  en: >-
    This woody climber twines up shrubs and trees with hollow shoots. The elliptic leaves, blue-green
    beneath, are short-stalked, the uppermost sessile but separate. The shoots end in heads of
    two-lipped flowers 4–5 cm long, glandular outside, creamy and often flushed red. The dark
    red berries sit in a tight cluster.
facts:
  de: >-
    Die Blüten öffnen sich abends und locken mit starkem Duft langrüsselige Schwärmer an. Die
    atlantische Art liebt saure Böden und milde Winter. Junge Stämme schnürt sie so ein, dass
    diese korkenzieherartig wachsen.
  en: >-
    The flowers open in the evening and draw long-tongued hawkmoths with their powerful scent.
    This Atlantic species likes acid soil and mild winters. It constricts saplings so tightly
    that they grow like corkscrews.
traits:
  plant_group: [woody]
  growth_form: [climber]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, white]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [over_40_mm]
  inflorescence: [head]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  upper_lip: [flat]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless, glandular]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest, forest_edge]
  altitude: [colline]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [half_shade]
