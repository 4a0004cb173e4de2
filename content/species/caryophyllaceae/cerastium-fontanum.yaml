id: 178
scientific_name: Cerastium fontanum
author: Baumg.
synonyms: [Cerastium holosteoides, Cerastium caespitosum]
common_names:
  de: Gewöhnliches Hornkraut
  de_ch: Gemeines Hornkraut
  en: Common Mouse-ear
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 40]
flowering_months: [4, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kronblätter zweispaltig, etwa kelchlang, fünf Griffel
    en: Petals cleft, about equalling the sepals, five styles
  - organ: leaf
    de: Blätter länglich, sitzend, dunkel graugrün und behaart
    en: Leaves oblong, sessile, dark grey-green and hairy
  - organ: habit
    de: Mit nicht blühenden Trieben, meist drüsenlos
    en: With non-flowering shoots, usually without glands
morphology:
  de: >-
    Die aufsteigenden Stängel sind ringsum abstehend behaart und von kurzen, nicht blühenden Trieben
    begleitet. Die länglichen, sitzenden Blätter sind dunkel graugrün. Im zuletzt lockeren Blütenstand
    überragen die zweispaltigen Kronblätter den hautrandigen Kelch kaum. Die Fruchtstiele sind
    länger als der Kelch, aus dem die gekrümmte Kapsel weit herausragt.
  en: >-
    The ascending stems have spreading hairs all round and are accompanied by short non-flowering
    shoots. The oblong, sessile leaves are dark grey-green. In the finally lax inflorescence the
    cleft petals barely exceed the papery-edged sepals. Fruit stalks are longer than the calyx,
    from which the curved capsule protrudes far.
facts:
  de: >-
    Es fehlt kaum einer Fettwiese und erträgt selbst wöchentlichen Rasenschnitt. Die häufige Tieflandsippe,
    die Unterart vulgare, wird in Deutschland meist als eigene Art Cerastium holosteoides geführt.
  en: >-
    Hardly a fertile meadow lacks it, and it survives even weekly mowing. The common lowland plant,
    subspecies vulgare, is usually treated in Germany as a separate species, Cerastium holosteoides.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval, tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [meadow, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
