id: 700
scientific_name: Silene pratensis
author: (Rafn) Godr.
german_checklist_name: Silene latifolia
synonyms: [Silene latifolia, Silene alba, Melandrium album]
common_names:
  de: Weiße Lichtnelke
  de_ch: Weisse Waldnelke
  en: White Campion
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten groß, weiß, abends offen, Kelch drüsig behaart
    en: Flowers large, white, open at dusk, calyx glandular-hairy
  - organ: fruit
    de: Kapsel mit zehn aufrechten Zähnen
    en: Capsule with ten erect teeth
morphology:
  de: >-
    Kurzlebige, weich behaarte und oben drüsige Pflanze mit breit lanzettlichen Blättern. Die
    bis drei Zentimeter breiten weißen Blüten haben zweispaltige Kronblätter mit Nebenkrone und
    öffnen sich erst gegen Abend ganz. Weibliche Pflanzen zeigen fünf Griffel und einen bauchigen
    Kelch. Die Zähne der reifen Kapsel stehen aufrecht bis abspreizend.
  en: >-
    A short-lived, softly hairy plant, glandular above, with broadly lanceolate leaves. The white
    flowers, up to three centimetres across, have cleft petals with coronal scales and open fully
    only towards evening. Female plants show five styles and a swollen calyx. The teeth of the
    ripe capsule are erect to spreading.
facts:
  de: >-
    Nachtfalter bestäuben die duftenden Blüten, doch die Lichtnelkeneule legt dabei auch Eier
    hinein. Trifft die Art an Wegrändern auf die Rote Lichtnelke, entstehen fruchtbare, blassrosa
    Bastarde.
  en: >-
    Moths pollinate the fragrant flowers, though the Lychnis moth also lays its eggs in them.
    Where the species meets Red Campion on roadsides, fertile pale pink hybrids appear.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial, perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [salver]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, inflated]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [dioecious]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
